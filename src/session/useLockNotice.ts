import { useSession } from "./context";
import { opened } from "./opened";

/** If a lock has closed the screen, says after unlock what was left undone. */
export function useLockNotice(): (undone: string) => void {
  const { vault, greeting } = useSession();
  return (undone) => {
    if (!opened(vault)) greeting.set(`The vault locked, so ${undone}.`);
  };
}
