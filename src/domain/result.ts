export type Result<Value, ErrorCode> = { ok: true; value: Value } | { ok: false; error: ErrorCode };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const ErrorCode>(error: ErrorCode): { ok: false; error: ErrorCode } {
  return { ok: false, error };
}
