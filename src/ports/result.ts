/** An expected failure. Screens map each reason to its wording. */
export interface Failure<Reason extends string> {
  readonly ok: false;
  readonly reason: Reason;
}

export interface Success<Value> {
  readonly ok: true;
  readonly value: Value;
}

export type Result<Value, Reason extends string> =
  | Success<Value>
  | Failure<Reason>;

export function succeed<Value>(value: Value): Success<Value> {
  return { ok: true, value };
}

export function fail<Reason extends string>(reason: Reason): Failure<Reason> {
  return { ok: false, reason };
}

/** Success with nothing to report. */
export const DONE: Success<void> = succeed(undefined);
