import type { ReactNode } from "react";

import { CodeRow } from "../../parts/CodeRow";
import { Button } from "../../ui/Button";
import { Group } from "../../ui/Group";
import { Segmented } from "../../ui/Segmented";
import { TextField } from "../../ui/TextField";
import { useEdited, useEditor, useProblem } from "./editor-context";
import { isOtpUri, resultOf } from "./editor-result";
import { RemovableCard } from "./RemovableCard";
import { useTyping } from "./useTyping";

const DIGITS = ([6, 8] as const).map((value) => ({
  value,
  label: `${value} digits`,
}));
const PERIODS = ([30, 60] as const).map((value) => ({
  value,
  label: `${value} seconds`,
}));

export function OneTimeCode({ onScan }: { onScan: () => void }): ReactNode {
  const { get, dispatch } = useEditor();
  const { isTyping, onType, onBlur } = useTyping();
  const typed = useEdited(({ otpKey }) => otpKey ?? "");
  const digits = useEdited(({ record }) => record.otpDigits);
  const period = useEdited(({ record }) => record.otpPeriod);
  const problem = useProblem("otp");
  const isValid = typed.trim() !== "" && problem === null;

  function scan(): void {
    // The form comes back at this place, however the scan ends.
    dispatch({ kind: "show", place: "otp" });
    onScan();
  }

  return (
    <RemovableCard
      name="One-time code"
      place="otp"
      onRemove={() => dispatch({ kind: "set-otp-key", text: null })}
    >
      <TextField
        label="Setup key"
        secret
        placeholder="Key or otpauth link"
        value={typed}
        error={isTyping ? null : problem}
        onBlur={onBlur}
        onChangeText={(text) => {
          onType();
          dispatch({ kind: "set-otp-key", text });
        }}
      />
      {!isValid && (
        <Button icon="qr-code" label="Scan QR code" onPress={scan} />
      )}
      {isValid && !isOtpUri(typed) && (
        <>
          <Segmented
            label="Code length"
            value={digits}
            options={DIGITS}
            onChange={(otpDigits) =>
              dispatch({ kind: "set", details: { otpDigits } })
            }
          />
          <Segmented
            label="Code period"
            value={period}
            options={PERIODS}
            onChange={(otpPeriod) =>
              dispatch({ kind: "set", details: { otpPeriod } })
            }
          />
        </>
      )}
      {/* A service asks for a first code before it turns the key on. */}
      {isValid && (
        <Group>
          <CodeRow record={resultOf(get())} />
        </Group>
      )}
    </RemovableCard>
  );
}
