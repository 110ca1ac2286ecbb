import { type ReactNode, useRef, useState } from "react";

import { usePorts } from "../session/context";
import { Dots } from "../ui/Dots";
import { ErrorText } from "../ui/ErrorText";
import { type IconKey, Keypad } from "../ui/Keypad";
import { Logo } from "../ui/Logo";
import { Slot } from "../ui/Slot";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { useIsShortWindow } from "../ui/useIsShortWindow";

const PIN_LENGTH = 6;

export interface PinPadProps {
  prompt: string;
  /** Shown under the dots while there is no error. */
  note?: string;
  error?: string | null;
  disabled?: boolean;
  showsLogo?: boolean;
  cornerKey?: IconKey;
  /** Called at the sixth digit. The dots clear when it has finished. */
  onEntered: (pin: string) => unknown;
}

/** Fills a screen's body: the prompt and dots above, the keys at the foot. */
export function PinPad({
  prompt,
  note,
  error,
  disabled,
  showsLogo,
  cornerKey,
  onEntered,
}: PinPadProps): ReactNode {
  const { count, add, remove } = useDigits(onEntered);
  const isShort = useIsShortWindow();
  const activity = count === PIN_LENGTH ? "busy" : "ready";
  return (
    <>
      <Stack grow align="center" justify="center">
        <Stack gap="xl" align="center">
          <Stack gap="lg" align="center">
            {showsLogo && !isShort && <Logo size={48} />}
            <Text role="heading" variant="title" tabular align="center">
              {prompt}
            </Text>
          </Stack>
          <Dots filled={count} length={PIN_LENGTH} />
        </Stack>
        <Slot>
          {error && count === 0 ? (
            <ErrorText text={error} align="center" />
          ) : (
            <Text variant="small" tone="third" align="center">
              {note}
            </Text>
          )}
        </Slot>
      </Stack>
      <Keypad
        state={disabled ? "disabled" : activity}
        cornerKey={cornerKey}
        onDigit={add}
        onDelete={remove}
      />
    </>
  );
}

/** The digits live in a ref, so two keys pressed within one frame both count. */
function useDigits(onEntered: PinPadProps["onEntered"]): {
  count: number;
  add: (digit: string) => void;
  remove: () => void;
} {
  const { haptics } = usePorts();
  const digits = useRef("");
  const [count, setCount] = useState(0);

  function hold(next: string): void {
    digits.current = next;
    setCount(next.length);
  }

  function press(next: string): void {
    if (digits.current.length === PIN_LENGTH) return;
    haptics.tick();
    hold(next);
    if (next.length < PIN_LENGTH) return;
    const outcome = onEntered(next);
    if (outcome instanceof Promise) void outcome.finally(() => hold(""));
    else hold("");
  }

  return {
    count,
    add: (digit) => press(digits.current + digit),
    remove: () => press(digits.current.slice(0, -1)),
  };
}
