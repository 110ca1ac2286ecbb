import { expect } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { settle } from "./fakes/state";

type Tree = null | string | Tree[] | { type: string; children: Tree };
type Name = string | RegExp;

const PATIENCE = { timeout: 30_000 };
const PRESSABLE = /^(button|tab|radio|switch|checkbox|menuitem|link)$/;

/** Text outside a `Text` shows in a browser, and is an error on a phone. */
export function bareStrings(tree: Tree, isInText = false): string[] {
  if (tree === null) return [];
  if (typeof tree === "string") return isInText ? [] : [tree];
  return Array.isArray(tree)
    ? tree.flatMap((each) => bareStrings(each, isInText))
    : bareStrings(tree.children, tree.type === "Text");
}

export const routesSeen = new Set<string>();

function inspect(): void {
  expect(bareStrings(screen.toJSON())).toEqual([]);
  for (const { props } of screen.UNSAFE_queryAllByProps({})) {
    if (props.navigation && props.route) routesSeen.add(props.route.name);
  }
}

/** Runs something that the phone or its user does, and checks what is drawn. */
export async function happen(event: () => void): Promise<void> {
  await act(async () => {
    event();
    await settle();
  });
  inspect();
}

export async function press(...names: Name[]): Promise<void> {
  for (const name of names) {
    const wanted = { name, disabled: false, busy: false };
    const control = await screen.findByRole(PRESSABLE, wanted, PATIENCE);
    await happen(() => fireEvent.press(control));
  }
}

export async function type(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label, {}, PATIENCE);
  await happen(() => fireEvent.changeText(input, text));
}

export async function see(text: Name): Promise<void> {
  await screen.findAllByText(text, {}, PATIENCE);
  inspect();
}
