import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { PROBLEM_STATUSES, ProblemError, type Problem } from './problem.js';

/** Express and its body parser mark an error in the request with a 4xx `status`. */
function isClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function convertToProblemError(error: unknown, logger: Logger): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isClientError(error)) {
    const code = error.status === 413 ? 'payload_too_large' : 'invalid_request';
    return new ProblemError(code, error.message);
  }
  logger.error({ err: error }, 'Request failed');
  return new ProblemError('internal_error', 'The server failed to handle the request.');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { code, message, options } = convertToProblemError(error, logger);
    const status = PROBLEM_STATUSES[code];
    const title = STATUS_CODES[status] ?? code;
    const problem: Problem = { title, status, code, detail: message, errors: options.errors };
    if (options.retryAfterSeconds) response.set('Retry-After', String(options.retryAfterSeconds));
    response.status(status).type('application/problem+json').json(problem);
  };
}
