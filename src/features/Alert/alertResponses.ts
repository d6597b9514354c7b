import type { ApiRequest, PlainRequest } from '~/common/api/ApiClient';

import type { Alert } from './Alert';

const RESPONSE_ROUTES = {
  acknowledge: '/alerts/{id}/acknowledge',
  resolve: '/alerts/{id}/resolve',
  note: '/alerts/{id}/actions',
} as const;

export type ResponseKind = keyof typeof RESPONSE_ROUTES;

export type NoteBody = Required<ApiRequest<'post', '/alerts/{id}/actions'>['body']>;

export function createResponseRequest(
  kind: ResponseKind,
  alertId: string,
  body?: NoteBody
): PlainRequest {
  return { method: 'post', route: RESPONSE_ROUTES[kind], path: { id: alertId }, body };
}

export function getResponseKind({ route }: PlainRequest): ResponseKind | undefined {
  return (Object.keys(RESPONSE_ROUTES) as ResponseKind[]).find(
    kind => RESPONSE_ROUTES[kind] === route
  );
}

/** The id of the alert that a request responds to. Undefined for a request of another feature. */
export function getRespondedAlertId(request: PlainRequest): string | undefined {
  return getResponseKind(request) && request.path?.id;
}

export function getNoteBody({ route, body }: PlainRequest): NoteBody | undefined {
  return route === RESPONSE_ROUTES.note ? (body as NoteBody) : undefined;
}

interface ResponseContext {
  user: { id: string; displayName: string };
  at: string;
  isPending: boolean;
}

/** Returns the alert as the server holds it once it has accepted the request. */
export function applyResponse(
  alert: Alert,
  request: PlainRequest,
  { user, at, isPending }: ResponseContext
): Alert {
  const noteBody = getNoteBody(request);
  if (noteBody && !alert.actions.some(({ id }) => id === noteBody.id)) {
    const author = { userId: user.id, userName: user.displayName };
    const note = { ...noteBody, ...author, alertId: alert.id, receivedAt: at, isPending };
    return { ...alert, actions: [...alert.actions, note] };
  }
  if (request.route === RESPONSE_ROUTES.acknowledge && alert.status === 'open') {
    return {
      ...alert,
      status: 'acknowledged',
      acknowledgedAt: at,
      acknowledgedBy: user.id,
      acknowledgedByName: user.displayName,
      isAcknowledgePending: isPending,
    };
  }
  if (request.route === RESPONSE_ROUTES.resolve && alert.status !== 'resolved') {
    return {
      ...alert,
      status: 'resolved',
      resolvedAt: at,
      resolvedBy: user.id,
      resolvedByName: user.displayName,
      isResolvePending: isPending,
    };
  }
  return alert;
}
