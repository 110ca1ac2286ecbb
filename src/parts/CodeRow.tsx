import { memo, type ReactNode, useMemo } from "react";

import { spelledOut } from "../rules/field";
import type { VaultRecord } from "../rules/model";
import { otpCode, otpSetupOf } from "../rules/otp";
import { useCopy } from "../session/useCopy";
import { useNow, useNowEvery } from "../session/useNow";
import { useRouter } from "../session/useRouter";
import { IconButton } from "../ui/IconButton";
import { Inline } from "../ui/Inline";
import { Ring } from "../ui/Ring";
import { RowFrame } from "../ui/RowFrame";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { useIsCramped } from "../ui/useIsCramped";
import { ValueText } from "../ui/ValueText";

const HURRY_SECONDS = 5;

interface Props {
  record: VaultRecord;
  /** Given in a list of codes, where the row also opens its record. */
  title?: string;
}

export const CodeRow = memo(function CodeRow({
  record,
  title,
}: Props): ReactNode {
  const copy = useCopy();
  const router = useRouter();
  const now = useNowEvery(record.otpPeriod);
  const code = useMemo(() => {
    const setup = otpSetupOf(record);
    return setup && otpCode(setup, Math.floor(now / 1000));
  }, [record, now]);
  if (!code) return null;

  const half = code.length / 2;
  const open = (): void => router.navigate("Record", { recordId: record.id });
  return (
    <RowFrame
      variant={title ? "page" : "field"}
      aria-label={`${title ?? "One-time code"}: ${spelledOut(code)}`}
      onPress={title ? open : undefined}
      trailing={
        <>
          <Countdown period={record.otpPeriod} />
          <IconButton
            icon="copy"
            label={title ? `Copy code for ${title}` : "Copy code"}
            onPress={() => copy(code, true)}
          />
        </>
      }
    >
      <Stack gap="none" grow>
        {title ? (
          <Text variant="small" tone="second" numberOfLines={3}>
            {title}
          </Text>
        ) : null}
        <ValueText variant="headline">
          {`${code.slice(0, half)} ${code.slice(half)}`}
        </ValueText>
      </Stack>
    </RowFrame>
  );
});

function Countdown({ period }: { period: number }): ReactNode {
  const left = period - (Math.floor(useNow("second") / 1000) % period);
  const isCramped = useIsCramped();
  const isEnding = left <= HURRY_SECONDS;
  return (
    <Inline gap="md" pad="sm">
      <Text variant="small" tone={isEnding ? "expiring" : "third"}>
        {`${left} s`}
      </Text>
      {!isCramped && <Ring fraction={left / period} />}
    </Inline>
  );
}
