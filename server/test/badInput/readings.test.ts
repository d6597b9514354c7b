import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { uploadedReadingSchema } from '../../src/modules/ingest/ingest.schemas.js';
import { createOrganisation, createSensor } from '../support/factories.js';
import { useTestServer } from '../support/testServer.js';
import { formatJsonObject } from './apiFixture.js';
import { createRunParameters, ODD_JSON_VALUES, PROPERTY_TEST_OPTIONS } from './oddValues.js';

const server = useTestServer();

function createReadingFields(): Record<string, string> {
  server.clock.advanceMinutes(1);
  return { at: JSON.stringify(server.clock.now()), temperature: '5' };
}

/** Uploads each odd reading before a valid one, which must be stored. */
async function assertValidReadingStored(createOddReading: (json: string) => string) {
  const sensor = await createSensor(server, await createOrganisation(server), { humMax: 70 });
  const property = fc.asyncProperty(fc.json(), async json => {
    const readings = [createOddReading(json), formatJsonObject(createReadingFields())];
    const { body } = await server
      .createClient(sensor.deviceKey)
      .post('/ingest/readings')
      .type('json')
      .send(`{"readings":[${readings}]}`)
      .expect(200);
    expect(body.acceptedCount + body.rejectedReadings.length).toBe(2);
    expect(body.rejectedReadings).not.toContainEqual(expect.objectContaining({ index: 1 }));
  });
  await fc.assert(property, createRunParameters(ODD_JSON_VALUES));
}

describe('POST /ingest/readings', PROPERTY_TEST_OPTIONS, () => {
  it.each(Object.keys(uploadedReadingSchema.shape))(
    'stores the other reading whatever the %s of one is',
    name =>
      assertValidReadingStored(json => formatJsonObject({ ...createReadingFields(), [name]: json }))
  );

  it('stores the other reading whatever JSON value one is', () =>
    assertValidReadingStored(json => json));
});
