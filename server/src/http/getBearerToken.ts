import type { Request } from 'express';
import { ProblemError } from './problem.js';

export function getBearerToken(request: Request): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) {
    throw new ProblemError('invalid_token', 'The Authorization header must be "Bearer <token>".');
  }
  return token;
}
