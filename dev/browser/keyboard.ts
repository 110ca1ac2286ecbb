function padKeyName({ key, ctrlKey, metaKey }: KeyboardEvent): string | null {
  if (ctrlKey || metaKey) return null;
  if (key === "Backspace") return "Delete digit";
  return /^\d$/.test(key) ? key : null;
}

function shownButton(name: string): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>("[role=button]")].findLast(
    (button) =>
      (button.ariaLabel ?? button.textContent) === name &&
      button.checkVisibility({ visibilityProperty: true }),
  );
}

/** Lets a computer's keyboard work the PIN pad and close a dialog. */
export function pressButtonForKey(event: KeyboardEvent): void {
  if (event.key === "Escape") shownButton("Dismiss")?.click();
  const name = padKeyName(event);
  if (!name || document.activeElement?.matches("input, textarea")) return;
  if (shownButton("Delete digit")) shownButton(name)?.click();
}
