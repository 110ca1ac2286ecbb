/**
 * Lets background work give way to the screen. Android stops timers while the
 * app is away, so whoever waits for that work must do so inside `hurry`.
 */
export interface Pacer {
  readonly rest: () => Promise<void>;
  hurry<Value>(waiting: Promise<Value>): Promise<Value>;
}

export function createPacer(): Pacer {
  let hurries = 0;
  let wake: (() => void) | undefined;
  return {
    async rest() {
      if (hurries > 0) return;
      await new Promise<void>((resolve) => {
        wake = resolve;
        setTimeout(resolve, 0);
      });
    },
    hurry(waiting) {
      hurries += 1;
      wake?.();
      return waiting.finally(() => {
        hurries -= 1;
      });
    },
  };
}
