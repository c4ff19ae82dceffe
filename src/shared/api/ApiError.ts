import type {ErrorBody} from '@vanside/contract';

const UNEXPECTED = 'Something went wrong. Try again.';
const UNREACHABLE = "We couldn't reach Vanside. Check your connection and try again.";

// A 401 is among them because work that was refused for it can go after the next sign-in.
const PASSING_STATUSES = [401, 408, 429];

/** A call that failed. Its message is fit to show. */
export class ApiError extends Error {
  /** The HTTP status, or 0 when no answer came. */
  readonly status: number;
  readonly code: string;
  readonly fields: Record<string, string>;
  /** The whole answer, for what a route sends beside `error`. */
  readonly body: Record<string, unknown>;

  constructor(status: number, body: Partial<ErrorBody>) {
    super(body.error?.message ?? UNEXPECTED);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.error?.code ?? 'unexpected';
    this.fields = body.error?.fields ?? {};
    this.body = body;
  }

  static unreachable(message = UNREACHABLE): ApiError {
    return new ApiError(0, {error: {code: 'unreachable', message}});
  }

  get isUnreachable(): boolean {
    return this.status === 0;
  }

  /** The same call may well succeed later. */
  get isTemporary(): boolean {
    return this.isUnreachable || this.status >= 500 || PASSING_STATUSES.includes(this.status);
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export const isTemporary = (error: unknown) => error instanceof ApiError && error.isTemporary;

/** Words to show for anything that was thrown. */
export const messageOf = (error: unknown) =>
  error instanceof ApiError ? error.message : UNEXPECTED;
