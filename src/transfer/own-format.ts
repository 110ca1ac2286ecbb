import { isMoment } from "../rules/dates";
import type { Link, Reminder } from "../rules/model";

// Papertin's own CSV. Each way of writing a cell sits beside its undoing.

export const OWN_COLUMNS = [
  "category",
  "title",
  "field_label",
  "field_value",
  "notes",
  "links",
  "reminder_dates",
] as const;

/**
 * Rows belong to one record while the cells that they repeat stay the same.
 * This ends the last cell of a record that would run on from the one before.
 */
export const TWIN_MARK = " ";

// Apostrophes already in front count too, or "'=1" would come back as "=1".
const FORMULA = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** Keeps a spreadsheet from running the cell. */
export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA.test(cell) ? cell.slice(1) : cell;
}

type LinkText = Pick<Link, "label" | "url">;

export function linksCell(links: readonly LinkText[]): string {
  return links
    .map(({ label, url }) => (label === "" ? url : `${label} <${url}>`))
    .join("\n");
}

export function linksOfCell(cell: string): LinkText[] {
  if (cell === "") return [];
  return cell.split(/\r?\n/).map((line) => {
    const at = line.endsWith(">") ? line.lastIndexOf(" <") : -1;
    return at < 0
      ? { label: "", url: line }
      : { label: line.slice(0, at), url: line.slice(at + 2, -1) };
  });
}

type Schedule = Pick<Reminder, "fireAt" | "repeat">;

export function remindersCell(reminders: readonly Schedule[]): string {
  return reminders
    .map(({ fireAt, repeat }) =>
      repeat === "none" ? fireAt : `${fireAt} ${repeat}`,
    )
    .join(" | ");
}

/** Null when the cell is no longer as it was written. */
export function remindersOfCell(cell: string): Schedule[] | null {
  if (cell.trim() === "") return [];
  const schedules: Schedule[] = [];
  for (const part of cell.split("|")) {
    const [fireAt = "", repeat = "none"] = part.trim().split(" ");
    const isRepeat =
      repeat === "none" || repeat === "monthly" || repeat === "yearly";
    if (!isRepeat || !isMoment(fireAt)) return null;
    schedules.push({ fireAt, repeat });
  }
  return schedules;
}
