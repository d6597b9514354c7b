import type { PlainRequest } from '~/common/api/ApiClient';

/** A user's action that the server has not accepted yet. */
export interface QueuedRequest {
  id: string;
  request: PlainRequest;
  /** In epoch milliseconds, on the server's clock. */
  queuedAt: number;
  /** The name of what the action concerns, shown if the server refuses it. */
  subject: string | null;
  /** The problem code of a permanent refusal. A refused request is kept and not sent again. */
  refusalCode: string | null;
}
