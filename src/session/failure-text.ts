import type { EditFailure } from "../vault/api";

const EDIT_FAILURE_TEXT: Record<EditFailure, string> = {
  "no-space": "This phone is full. Free some space, then try again.",
  "write-failed": "The phone could not save that. Nothing changed; try again.",
  locked: "The vault locked first. Unlock it and try again.",
  "read-only": "Your vault is read-only. Subscribe to make changes.",
  "too-large": "That is too much to save at once. Shorten or split it.",
  invalid: "Some details are not valid. Check them and try again.",
  "not-found": "That is no longer in your vault.",
};

export function editFailureText(reason: EditFailure): string {
  return EDIT_FAILURE_TEXT[reason];
}
