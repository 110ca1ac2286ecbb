import { type ReactNode, useState } from "react";

import { Screen, type ScreenLayoutProps } from "../ui/Screen";
import { PinPad } from "./PinPad";

interface Props extends Pick<
  ScreenLayoutProps,
  "title" | "actions" | "scheme"
> {
  prompt?: string;
  /** Why the last chosen PIN could not be used. */
  error?: string | null;
  onBack: () => void;
  /** The pad waits for a promise, then starts again if it is still shown. */
  onChosen: (pin: string) => unknown;
}

/** A whole screen that takes a new PIN twice. */
export function ChoosePin({
  prompt = "Choose a new PIN",
  error,
  onBack,
  onChosen,
  ...screen
}: Props): ReactNode {
  const [first, setFirst] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  function confirm(pin: string): Promise<unknown> | undefined {
    setHasMismatch(pin !== first);
    if (pin === first) {
      return Promise.resolve(onChosen(pin)).finally(() => setFirst(null));
    }
    setFirst(null);
    return undefined;
  }

  const pad =
    first === null
      ? {
          prompt,
          note: "Six digits that open your vault on this phone.",
          error: hasMismatch ? "The PINs do not match. Start again." : error,
          onEntered: setFirst,
        }
      : {
          prompt: "Confirm your PIN",
          note: "Enter the same six digits again.",
          onEntered: confirm,
        };

  return (
    <Screen
      {...screen}
      body="filled"
      onBack={first === null ? onBack : () => setFirst(null)}
    >
      <PinPad {...pad} />
    </Screen>
  );
}
