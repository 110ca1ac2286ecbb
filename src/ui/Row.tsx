import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { RowFrame, type RowFrameProps } from "./RowFrame";
import { Text } from "./Text";
import type { Tone } from "./tokens";
import { useIsCramped } from "./useIsCramped";

/** A longer title needs the row's whole width, so the value goes under it. */
const SHORT_TITLE = 32;

export interface RowContent {
  title: string;
  tone?: Tone;
  /** The second line. */
  detail?: string | null;
  detailTone?: Tone;
  /** A short note at the right: a count, a date. */
  value?: string | null;
  valueTone?: Tone;
  icon?: IconName;
  leading?: ReactNode;
  disabled?: boolean;
}

interface Props extends RowContent, RowFrameProps {
  /** Drawn last. A chevron on a row that only opens something; null for none. */
  mark?: ReactNode;
}

export function Row({
  title,
  tone = "main",
  detail,
  detailTone = "third",
  value,
  valueTone = "third",
  icon,
  leading,
  mark,
  ...frame
}: Props): ReactNode {
  const titleTone = frame.disabled ? "disabled" : tone;
  const hasChevron =
    mark === undefined && frame.onPress !== undefined && !frame.trailing;
  const isCramped = useIsCramped();
  const isStacked = isCramped || title.length > SHORT_TITLE;
  const note = value ? (
    <Text variant="small" tone={valueTone} align={isStacked ? "left" : "right"}>
      {value}
    </Text>
  ) : null;
  return (
    <RowFrame {...frame}>
      {!isCramped && icon && <Icon name={icon} tone={titleTone} />}
      {!isCramped && leading}
      <View style={styles.lines}>
        <Text
          variant={frame.variant === "page" ? "strong" : "body"}
          tone={titleTone}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="small" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
        {isStacked && note}
      </View>
      {!isStacked && note && <View style={styles.value}>{note}</View>}
      {hasChevron ? (
        <Icon
          name="chevron-forward"
          size={16}
          tone={frame.disabled ? "disabled" : "second"}
        />
      ) : (
        mark
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, paddingVertical: 1 },
  value: { maxWidth: "40%" },
});
