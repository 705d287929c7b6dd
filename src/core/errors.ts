import { StorageFullError } from '@/services/FileStorage';

/** An error whose `message`, and optional `hint` with the next step, are written for the user. */
export class UserError extends Error {
  readonly hint: string | undefined;

  constructor(message: string, options: { hint?: string; cause?: unknown } = {}) {
    super(message, { cause: options.cause });
    this.hint = options.hint;
  }
}

/** Describes any thrown value for the user. An unexpected error gets `fallbackMessage`. */
export function toUserError(error: unknown, fallbackMessage: string): UserError {
  if (error instanceof UserError) return error;
  if (error instanceof StorageFullError) {
    return new UserError('Your device is out of storage', {
      hint: 'Free up some space, then try again.',
      cause: error,
    });
  }
  return new UserError(fallbackMessage, { cause: error });
}
