import { NoSpaceError } from "../../src/ports/storage";

export const FAULTS = [
  /** The call throws and does nothing. */
  "error",
  /** The call takes effect, then throws. */
  "late-error",
  /** The disk fills: this write and all later ones throw. */
  "no-space",
  /** The app dies: this call and all later ones do nothing. */
  "kill",
] as const;

type Fault = (typeof FAULTS)[number];

/** Stands between the app and every storage, file and key-store call. */
export interface Faults {
  /** The name of each call so far, such as "rows.setMany". */
  readonly calls: string[];
  /** Strikes the nth call from now, counting from 1. */
  failAt(nth: number, fault: Fault): void;
  heal(): void;
  guard<Value>(name: string, call: () => Value): Promise<Value>;
}

const NEEDS_SPACE = new Set(["rows.setMany", "files.create", "sink.write"]);

export function createFaults(): Faults {
  const calls: string[] = [];
  let planned: { at: number; fault: Fault } | null = null;

  function faultNow(): Fault | null {
    if (!planned || calls.length < planned.at) return null;
    const lasts = planned.fault === "kill" || planned.fault === "no-space";
    return lasts || calls.length === planned.at ? planned.fault : null;
  }

  return {
    calls,
    failAt(nth, fault) {
      planned = { at: calls.length + nth, fault };
    },
    heal() {
      planned = null;
    },
    async guard(name, call) {
      await Promise.resolve();
      calls.push(name);
      const fault = faultNow();
      if (fault === "no-space" && NEEDS_SPACE.has(name))
        throw new NoSpaceError();
      if (fault === "error" || fault === "kill")
        throw new Error(`${name}: ${fault}`);
      const value = call();
      if (fault === "late-error") throw new Error(`${name}: ${fault}`);
      return value;
    },
  };
}
