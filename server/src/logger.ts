import { pino, stdSerializers, type DestinationStream, type Logger } from 'pino';

/**
 * Keeps only fields that hold no secret. Errors of the database driver and of HTTP clients also
 * carry query parameters, connection settings and request headers.
 */
function serializeError(error: Error): object {
  const { type, message, code, stack } = stdSerializers.err(error);
  return { type, message, code, stack };
}

/** Writes one JSON object a line, by default to standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: label => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination
  );
}
