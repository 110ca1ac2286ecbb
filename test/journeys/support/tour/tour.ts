import { categories, editor, scanners } from "./editing";
import type { Leg } from "./leg";
import { longNames } from "./long-names";
import { records, tabs } from "./reading";
import { backups, settings, subscription, transfer } from "./settings";
import { damage, firstRun, locked } from "./ways-in";

/** Every screen, dialog and sheet, in each state that looks different. */
export const TOUR: Readonly<Record<string, Leg>> = {
  "first run": firstRun,
  "the locked vault": locked,
  "the damaged vault": damage,
  "the tabs": tabs,
  records,
  "long names": longNames,
  "the editor": editor,
  scanners,
  categories,
  settings,
  backups,
  "import and export": transfer,
  "the subscription": subscription,
};
