import {
  type KeyboardTypeOptions,
  Platform,
  type TextInputProps,
} from "react-native";

/** Keeps what is typed out of keyboard dictionaries and autofill stores. */
const NO_LEARNING = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: "off",
  importantForAutofill: "no",
  textContentType: "none",
} as const;

/** Keyboards that do not learn even though the text is visible. */
const PRIVATE_KEYBOARD =
  Platform.OS === "android" ? "visible-password" : "ascii-capable";

/** With one of these, or with capitals, Android shows a masked input's text. */
const UNMASKABLE: readonly KeyboardTypeOptions[] = ["phone-pad", "url"];

interface Typing {
  keyboardType?: KeyboardTypeOptions;
  capitals?: boolean;
  isPrivate: boolean;
  isMasked: boolean;
}

type KeyboardProps = typeof NO_LEARNING &
  Pick<TextInputProps, "autoCapitalize" | "keyboardType" | "secureTextEntry">;

export function keyboardProps(typing: Typing): KeyboardProps {
  const { capitals, isPrivate, isMasked } = typing;
  return {
    ...NO_LEARNING,
    autoCapitalize: capitals && !isPrivate ? "characters" : "none",
    keyboardType: keyboardOf(typing),
    // On Android an explicit false can undo the private keyboard.
    secureTextEntry: isMasked || undefined,
  };
}

function keyboardOf({
  keyboardType = "default",
  isPrivate,
  isMasked,
}: Typing): KeyboardTypeOptions {
  if (!isPrivate) return keyboardType;
  const isNumeric =
    keyboardType !== "default" && !UNMASKABLE.includes(keyboardType);
  if (isNumeric) return keyboardType;
  return isMasked ? "default" : PRIVATE_KEYBOARD;
}
