import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { isConnectionError } from '../database/isConnectionError.js';
import { createFieldProblem, PROBLEM_STATUSES, ProblemError, type Problem } from './problem.js';

const DATABASE_RETRY_AFTER_SECONDS = 5;

interface ClientError extends Error {
  status: number;
  /** In bytes, when the body is too large. */
  limit?: number;
}

/** Express and its body parser mark an error in the request with a 4xx `status`. */
function isClientError(error: unknown): error is ClientError {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

/** The router throws a URIError for a path that it cannot decode. All the others are about the body. */
function convertClientError(error: ClientError): ProblemError {
  const code = error.status === 413 ? 'payload_too_large' : 'invalid_request';
  const field = error instanceof URIError ? 'path' : 'body';
  const message = error.limit ? `Must have at most ${error.limit} bytes` : error.message;
  return createFieldProblem([{ field, message }], code);
}

function convertToProblemError(error: unknown, request: Request, logger: Logger): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isClientError(error)) return convertClientError(error);
  // Not logged: the background loops log an outage, and a line a request would flood the log.
  if (isConnectionError(error)) {
    return new ProblemError('service_unavailable', 'The database is unreachable.', {
      retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
    });
  }
  // The path without the query string, which can hold the token of a password link.
  logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
  return new ProblemError('internal_error', 'The server failed to handle the request.');
}

function sendProblemJson(response: Response, problem: Problem): void {
  response.type('application/problem+json').json(problem);
}

/** Sets the status and the headers. `sendBody` writes the body. */
export function createErrorHandler(
  logger: Logger,
  sendBody: (response: Response, problem: Problem) => void = sendProblemJson
): ErrorRequestHandler {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, options } = convertToProblemError(error, request, logger);
    const status = PROBLEM_STATUSES[code];
    const title = STATUS_CODES[status] ?? code;
    const problem: Problem = { title, status, code, detail: message, errors: options.errors };
    if (options.retryAfterSeconds) response.set('Retry-After', String(options.retryAfterSeconds));
    sendBody(response.status(status), problem);
  };
}
