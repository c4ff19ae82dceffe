import type {ErrorBody} from '@vanside/contract';

interface Extras {
  fields?: Record<string, string>;
  /** Sent beside `error`, such as the record that a write collided with. */
  beside?: Record<string, unknown>;
  cause?: unknown;
}

/** A failure that the caller is told about, in words fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    private readonly extras: Extras = {},
  ) {
    super(message, {cause: extras.cause});
  }

  get body(): ErrorBody {
    const {fields, beside} = this.extras;
    return {error: {code: this.code, message: this.message, fields}, ...beside};
  }
}

export const invalid = (message: string, field?: string) =>
  new Refusal(400, 'invalid', message, field ? {fields: {[field]: message}} : {});

export const notSignedIn = (message = 'Sign in to continue.') =>
  new Refusal(401, 'not_signed_in', message);

export const forbidden = (message = "Your role can't do this.") =>
  new Refusal(403, 'forbidden', message);

/** Also for what exists but is not the caller's, so that the two can't be told apart. */
export const notFound = (thing: string) =>
  new Refusal(404, 'not_found', `We couldn't find that ${thing}.`);

export const conflict = (code: string, message: string, extras?: Extras) =>
  new Refusal(409, code, message, extras);

export const tooLarge = (message: string) => new Refusal(413, 'too_large', message);

export const wrongType = (message: string) => new Refusal(415, 'wrong_type', message);

export const unavailable = (cause: unknown) =>
  new Refusal(503, 'unavailable', "Vanside can't do that right now. Try again in a moment.", {
    cause,
  });

export function found<Found>(record: Found | null | undefined, thing: string): Found {
  if (record == null) throw notFound(thing);
  return record;
}

export function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Try again.', {
    cause: error,
  });
}
