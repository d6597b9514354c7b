import { QueryRunnerAlreadyReleasedError, QueryRunnerProviderAlreadyReleasedError } from 'typeorm';

const SOCKET_ERROR_CODE = /^(ECONN\w+|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN)$/;

/** SQLSTATE: connection exception, idle transaction, too many connections, shutdown and start-up. */
const SERVER_ERROR_CODE = /^(0800[0-7]|25P03|53300|57P0[123])$/;

/** node-postgres gives these errors no code. */
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** Whether the database was unreachable, so that the same request can succeed later. */
export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODE.test(code) ||
    SERVER_ERROR_CODE.test(code) ||
    DRIVER_ERROR_MESSAGE.test(error.message) ||
    // TypeORM releases the query runner of a transaction when its connection breaks.
    error instanceof QueryRunnerAlreadyReleasedError ||
    error instanceof QueryRunnerProviderAlreadyReleasedError
  );
}
