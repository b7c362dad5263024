export type ErrorCode =
  | "invalid-amount"
  | "invalid-date"
  | "invalid-input"
  | "not-found"
  | "limit-reached"
  | "card-closed"
  | "card-read-only"
  | "premium-required"
  | "person-has-cards"
  | "not-a-backup"
  | "damaged-data"
  | "newer-version"
  | "too-large"
  | "storage-failed";

/** `code` is for branching; `message` is shown to the user as it is. */
export interface DomainError {
  readonly code: ErrorCode;
  readonly message: string;
}

export interface Failure {
  readonly ok: false;
  readonly error: DomainError;
}

export type Result<T> = { readonly ok: true; readonly value: T } | Failure;

export function createSuccess<T>(value: T): Result<T> {
  return { ok: true, value };
}

export function createFailure(code: ErrorCode, message: string): Failure {
  return { ok: false, error: { code, message } };
}

export function mapResult<T, U>(result: Result<T>, transform: (value: T) => U): Result<U> {
  return result.ok ? createSuccess(transform(result.value)) : result;
}
