import type { ComponentProps, ReactNode } from "react";
import { Text as NativeText } from "react-native";

import { Text } from "./Text";
import { TYPE } from "./tokens";

const GROUPED_NUMBER = /^(?=.*\d)[\dA-Z•+ ]{1,48}$/;
const EXTRA_GAP_EM = 0.2;

interface Props extends ComponentProps<typeof Text> {
  children: string;
}

/** A stored value. The typeface's own space is too thin to part a number's groups. */
export function ValueText({ children, ...text }: Props): ReactNode {
  if (text.mono || !GROUPED_NUMBER.test(children)) {
    return <Text {...text}>{children}</Text>;
  }
  const letterSpacing = TYPE[text.variant ?? "body"].fontSize * EXTRA_GAP_EM;
  return (
    <Text {...text}>
      {children.split(/( )/).map((piece, index) =>
        piece === " " ? (
          <NativeText key={index} style={{ letterSpacing }}>
            {piece}
          </NativeText>
        ) : (
          piece
        ),
      )}
    </Text>
  );
}
