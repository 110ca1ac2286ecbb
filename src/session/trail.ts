import type { Route } from "./route-types";

/** They show only what their ids name. Viewers and PIN-gated steps close. */
const PLACES: readonly Route["name"][] = [
  "Home",
  "Codes",
  "Reminders",
  "Settings",
  "Category",
  "Record",
  "Bin",
];

export const AT_HOME: readonly Route[] = [{ name: "Home" }];

/** The screens of a stack that the user comes back to after a lock. */
export function trailOf(stack: readonly Route[]): readonly Route[] {
  const end = stack.findIndex(({ name }) => !PLACES.includes(name));
  return end === -1 ? stack : stack.slice(0, end);
}
