const SOCKET_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT', 'ENOTFOUND', 'EAI_AGAIN'];

/** SQLSTATE classes: 08 connection exception, 53 insufficient resources, 57P shutdown or startup. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P)/;

/** pg raises these errors without a code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|^Query read timeout|timeout exceeded when trying to connect|is not queryable/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    UNAVAILABLE_SQLSTATE_PATTERN.test(code) ||
    DRIVER_MESSAGE_PATTERN.test(error.message)
  );
}
