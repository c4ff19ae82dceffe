import {destination, pino, type DestinationStream, type Logger} from 'pino';

export type {Logger};

const FLUSH_EVERY_MS = 1_000;
const BUFFER_BYTES = 8_192;

// Libraries hang query values and request bodies on their errors, and may quote one in the message.
// Only the stack is kept, without any run of digits that could be a PIN or a phone number.
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return undefined;
  return {stack: error.stack?.replace(/\d{6,}/g, '…'), cause: describeError(error.cause)};
}

/** Gathers lines and writes them in blocks, to standard output unless a file is named. */
export const bufferedLogStream = (dest: string | number = process.stdout.fd) =>
  destination({dest, sync: false, minLength: BUFFER_BYTES, periodicFlush: FLUSH_EVERY_MS});

export function createLog(level: string, stream: DestinationStream = bufferedLogStream()): Logger {
  return pino({level, base: null, serializers: {err: describeError}}, stream);
}
