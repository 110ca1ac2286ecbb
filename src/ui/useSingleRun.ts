import { useRef, useState } from "react";

/** What a control does. If it returns a promise, it cannot overlap itself. */
export type Press = () => unknown;

export interface Action {
  label: string;
  onPress: Press;
}

export function useSingleRun(press: Press): {
  run: () => void;
  isRunning: boolean;
} {
  // The ref stops a second tap that lands before the next render.
  const isTaken = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function run(): void {
    if (isTaken.current) return;
    const outcome = press();
    if (!(outcome instanceof Promise)) return;
    isTaken.current = true;
    setIsRunning(true);
    void outcome.finally(() => {
      isTaken.current = false;
      setIsRunning(false);
    });
  }

  return { run, isRunning };
}
