import { JWT, gaxios } from 'google-auth-library';
import { z } from 'zod';
import { PUSH_TIMEOUT_MS, type Push, type PushResult, type PushSender } from './pushSender.js';

const FCM_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

/** FCM asks for this delay after a 429 that has no Retry-After header. */
const DEFAULT_QUOTA_DELAY_SECONDS = 60;

export const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().min(1),
});

const errorBodySchema = z.object({
  error: z.object({
    message: z.string(),
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
        })
      )
      .default([]),
  }),
});

type FcmError = z.output<typeof errorBodySchema>['error'];

/** The app creates these channels. An unknown id would fall back to an ordinary notification. */
export function getChannelId({ isAlarm }: Push): string {
  return isAlarm ? 'alarms-v1' : 'warnings-v1';
}

/** Data only: expo-notifications presents these keys, and a `notification` object bypasses it. */
function buildMessage(push: Push): object {
  return {
    token: push.device.token,
    android: { priority: 'HIGH', ttl: `${push.timeToLiveSeconds}s` },
    data: {
      title: push.title,
      message: push.body,
      channelId: getChannelId(push),
      tag: push.tag,
      body: JSON.stringify(push.data),
    },
  };
}

/** INVALID_ARGUMENT also reports a bad payload, so it counts only when it names the token. */
function isTokenError({ message, details }: FcmError): boolean {
  const errorCodes = details.map(detail => detail.errorCode);
  const fields = details.flatMap(detail => detail.fieldViolations.map(({ field }) => field));
  const namesToken = fields.includes('message.token') || /registration token/i.test(message);
  return (
    errorCodes.includes('UNREGISTERED') || (errorCodes.includes('INVALID_ARGUMENT') && namesToken)
  );
}

/** THIRD_PARTY_AUTH_ERROR, the other 401, is about the project's APNs or web push credentials. */
function isAccessTokenError(status: number, error?: FcmError): boolean {
  return (
    status === 401 && !error?.details.some(detail => detail.errorCode === 'THIRD_PARTY_AUTH_ERROR')
  );
}

function classifyStatus(status: number): PushResult['status'] {
  return status === 408 || status === 429 || status >= 500
    ? 'temporary_error'
    : 'configuration_error';
}

function getRetryAfterSeconds({ headers, status }: Response): number | undefined {
  const seconds = Number(headers.get('retry-after'));
  if (seconds > 0) return seconds;
  return status === 429 ? DEFAULT_QUOTA_DELAY_SECONDS : undefined;
}

async function classifyResponse(response: Response): Promise<PushResult> {
  // A gateway in front of FCM can answer with HTML.
  const body = await response.json().catch(() => undefined);
  if (response.ok) return { status: 'sent' };
  const error = errorBodySchema.safeParse(body).data?.error;
  const detail = `${response.status} ${error?.message ?? response.statusText}`;
  if (error && isTokenError(error)) return { status: 'invalid_token', detail };
  if (isAccessTokenError(response.status, error)) return { status: 'temporary_error', detail };
  const retryAfterSeconds = getRetryAfterSeconds(response);
  return { status: classifyStatus(response.status), detail, retryAfterSeconds };
}

function classifyRequestError(error: unknown): PushResult {
  const status = error instanceof gaxios.GaxiosError ? error.response?.status : undefined;
  return { status: status ? classifyStatus(status) : 'temporary_error', detail: String(error) };
}

/** Sends through FCM HTTP v1. `fetchImplementation` makes every request, OAuth included. */
export function createFcmSender(
  account: z.output<typeof serviceAccountSchema>,
  fetchImplementation: typeof fetch = fetch
): PushSender {
  const url = `https://fcm.googleapis.com/v1/projects/${account.project_id}/messages:send`;

  function createAuthClient(): JWT {
    // An explicit key, because default credentials would probe a cloud metadata address.
    return new JWT({
      email: account.client_email,
      key: account.private_key,
      scopes: FCM_SCOPE,
      // The queue retries. Retries here as well would outlast the job's expiry.
      transporterOptions: {
        fetchImplementation,
        timeout: PUSH_TIMEOUT_MS,
        retryConfig: { retry: 0 },
      },
    });
  }

  let authClient = createAuthClient();

  async function postMessage(push: Push): Promise<Response> {
    const { token } = await authClient.getAccessToken();
    const response = await fetchImplementation(url, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message: buildMessage(push) }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    // The client would keep a refused access token for the rest of its hour.
    if (response.status === 401) authClient = createAuthClient();
    return response;
  }

  return { send: push => postMessage(push).then(classifyResponse, classifyRequestError) };
}
