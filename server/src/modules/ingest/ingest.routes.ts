import type { Request } from 'express';
import type { ServerContext } from '../../context.js';
import { getBearerToken } from '../../http/getBearerToken.js';
import { ProblemError } from '../../http/problem.js';
import { implementRoute, type Route } from '../../http/route.js';
import { createInvalidKeyError, DeviceAuthenticator } from './deviceAuthenticator.js';
import { ingestContracts, MAX_READINGS_PER_REQUEST } from './ingest.schemas.js';
import { parseReading } from './parseReading.js';
import { storeUploads } from './storeUploads.js';
import { UploadQueue } from './uploadQueue.js';

/** The most that a reading with all its fields takes, so that the estimate is a lower bound. */
const MAX_READING_BYTES = 200;

function estimateReadingCount(request: Request): number {
  return Number(request.headers['content-length'] ?? 0) / MAX_READING_BYTES;
}

export function createIngestRoutes(context: ServerContext): Route[] {
  const authenticator = new DeviceAuthenticator(context);
  const uploadQueue = new UploadQueue(uploads => storeUploads(context, uploads));

  async function admitRequest(request: Request): Promise<void> {
    const { sensorId } = await authenticator.authenticateKey(getBearerToken(request));
    uploadQueue.assertCapacity(sensorId, estimateReadingCount(request));
  }

  const route = implementRoute(ingestContracts.ingestReadings, async ({ body, request }) => {
    if (body.readings.length > MAX_READINGS_PER_REQUEST) {
      const detail = `readings has ${body.readings.length} items; the limit is ${MAX_READINGS_PER_REQUEST}.`;
      throw new ProblemError('payload_too_large', detail);
    }
    const { sensorId, deviceKeyHash } = await authenticator.authenticateKey(
      getBearerToken(request)
    );
    const now = context.clock.now().getTime();
    const inputs = body.readings;
    const readings = inputs.map(input => parseReading(input, sensorId, now));
    const result = await uploadQueue.addUpload({ sensorId, deviceKeyHash, inputs, readings });
    if (result) return result;
    authenticator.evictKey(deviceKeyHash);
    throw createInvalidKeyError();
  });
  return [{ ...route, admitRequest }];
}
