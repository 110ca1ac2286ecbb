import { useEffect, useRef, useState } from "react";

/** Long enough to look back at the paper for the next few digits. */
const PAUSE_MS = 3000;
/** Lets the tap that took the focus land before a new line moves its target. */
const TAP_MS = 250;

interface Typing {
  readonly isTyping: boolean;
  readonly onType: () => void;
  readonly onBlur: () => void;
}

/** For holding back a warning about text that is only unfinished. */
export function useTyping(): Typing {
  const [isTyping, setIsTyping] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  function settleAfter(delayMs: number): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsTyping(false), delayMs);
  }

  return {
    isTyping,
    onType: () => {
      setIsTyping(true);
      settleAfter(PAUSE_MS);
    },
    onBlur: () => settleAfter(TAP_MS),
  };
}
