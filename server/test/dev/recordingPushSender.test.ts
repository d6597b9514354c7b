import express from 'express';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { createRecordedPushRouter, RecordingPushSender } from '../../dev/recordingPushSender.js';
import { createPush, EXPECTED_PUSH } from '../support/pushFixtures.js';

async function createClient(tokens: string[]) {
  const sender = new RecordingPushSender();
  for (const token of tokens) await sender.send(createPush({ token }));
  const client = supertest(express().use(createRecordedPushRouter(sender)));
  return async (query: object) => (await client.get('/dev/pushes').query(query)).body.items;
}

describe('GET /dev/pushes', () => {
  it("lists one token's pushes", async () => {
    const fetchItems = await createClient(['first', 'second']);
    expect(await fetchItems({ token: 'first' })).toEqual([
      { ...EXPECTED_PUSH, channelId: 'alarms-v1', sequence: expect.any(Number) },
    ]);
  });

  it('omits the pushes up to `after`', async () => {
    const fetchItems = await createClient(['first', 'first']);
    const [earlier, later] = await fetchItems({ token: 'first' });
    expect(await fetchItems({ token: 'first', after: earlier.sequence })).toEqual([later]);
  });
});
