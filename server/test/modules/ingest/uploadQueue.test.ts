import { describe, expect, it } from 'vitest';
import { UploadQueue } from '../../../src/modules/ingest/uploadQueue.js';

function addUploads(queue: UploadQueue, sensorId: string, uploadCount: number) {
  const upload = { sensorId, deviceKeyHash: '', inputs: [], readings: [] };
  return Promise.allSettled(Array.from({ length: uploadCount }, () => queue.addUpload(upload)));
}

describe('UploadQueue', () => {
  it("admits another sensor of the same writer during one sensor's flood", async () => {
    const queue = new UploadQueue(async () => new Map());
    const [floodResults, otherResults] = await Promise.all([
      addUploads(queue, '01', 6000),
      addUploads(queue, '02', 1),
    ]);
    expect(floodResults.at(-1)).toMatchObject({ reason: { code: 'rate_limited' } });
    expect(otherResults).toMatchObject([{ status: 'fulfilled' }]);
  });

  it('admits a sensor again once its uploads are stored', async () => {
    const queue = new UploadQueue(async () => new Map());
    await addUploads(queue, '01', 2000);
    expect(await addUploads(queue, '01', 1)).toMatchObject([{ status: 'fulfilled' }]);
  });
});
