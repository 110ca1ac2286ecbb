import type { Lifecycle, Unsubscribe } from "../ports/system";

/** Calls back each time the user comes back to the app. */
export function onReturn(
  lifecycle: Lifecycle,
  listener: () => unknown,
): Unsubscribe {
  return lifecycle.subscribe((presence) => {
    if (presence === "active") listener();
  });
}
