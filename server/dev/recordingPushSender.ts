import { Router } from 'express';
import { z } from 'zod';
import { getChannelId } from '../src/modules/push/fcmSender.js';
import type { Push, PushResult, PushSender } from '../src/modules/push/pushSender.js';

const MAX_RECORDED_PUSH_COUNT = 1000;

const pushQuerySchema = z.object({ token: z.string(), after: z.coerce.number().default(0) });

/** Stands in for FCM and APNs. It keeps the most recent pushes in memory. */
export class RecordingPushSender implements PushSender {
  pushes: (Push & { sequence: number })[] = [];

  /** Starts from the time, so that a preview that outlives the server still sees new pushes. */
  private sequence = Date.now();

  async send(push: Push): Promise<PushResult> {
    this.pushes.push({ ...push, sequence: ++this.sequence });
    if (this.pushes.length > MAX_RECORDED_PUSH_COUNT) this.pushes.shift();
    return { status: 'sent' };
  }
}

/** Serves `GET /dev/pushes?token=<token>&after=<sequence>`, which the browser preview polls. */
export function createRecordedPushRouter(sender: RecordingPushSender): Router {
  return Router().get('/dev/pushes', (request, response) => {
    const query = pushQuerySchema.safeParse(request.query);
    if (!query.success) return void response.status(400).json(z.flattenError(query.error));
    const items = sender.pushes
      .filter(push => push.device.token === query.data.token && push.sequence > query.data.after)
      .map(push => {
        const { sequence, title, body, data } = push;
        return { sequence, title, body, channelId: getChannelId(push), data };
      });
    response.json({ items });
  });
}
