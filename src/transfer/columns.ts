import {
  type AppLayout,
  listedRole,
  SPREADSHEET,
  TITLE_HEADINGS,
} from "./app-layouts";
import { isFilled } from "./csv-rows";
import { shapeOfLabel } from "./field-shapes";
import type { Choices, Column, ColumnRole } from "./import-model";
import { keyOf, labelOf } from "./labels";
import { isCardNumber, mentionsSecret } from "./secret-signs";
import { isKnownHeading, MOST_COLUMNS, rowProblem, type Table } from "./table";
import { readDay } from "./typed-dates";

const VALUES_TO_JUDGE = 30;
const EXAMPLE_LENGTH = 60;
const NO_NAME = /^(?:[\d\s+.,/-]+|true|false|yes|no)$/i;
const NOT_PROSE = /[\d!#$%*=^_~]|[a-z][A-Z]/;
const MONEY = /^[₦£$€] ?\d[\d,.]*$/;
const UNSHOWN: readonly ColumnRole[] = [
  "secret",
  "cardNumber",
  "cvv",
  "code",
  "fields",
  "notes",
  "skip",
];

interface Sampled {
  readonly index: number;
  readonly key: string;
  readonly label: string;
  readonly values: readonly string[];
}

/** How each column that holds a value is understood, after any corrections. */
export function readColumns(
  table: Table,
  layout: AppLayout,
  { roles = {} }: Choices,
): Column[] {
  // A first row with no known heading may be a record, above plain passwords.
  const showsProse =
    layout === SPREADSHEET && (table.headings?.some(isKnownHeading) ?? false);
  const guesses = sampleColumns(table, layout).map((column) => ({
    ...column,
    role: roleOfHeading(column, layout) ?? roleOfValues(column, showsProse),
  }));
  const hasChosenTitle = Object.values(roles).includes("title");
  const title = hasChosenTitle ? undefined : titleColumn(guesses, layout);
  const filled = guesses.filter(({ values }) => values.length > 0);
  return filled.map((guess) => {
    const { index, label, values } = guess;
    const role = roles[index] ?? (guess === title ? "title" : guess.role);
    return { index, label, role, example: exampleOf(values[0], role) };
  });
}

function sampleColumns(table: Table, { innerName }: AppLayout): Sampled[] {
  const { headings, body } = table;
  const samples = Array.from({ length: MOST_COLUMNS }, (): string[] => []);
  const width = Math.min(headings?.length ?? MOST_COLUMNS, MOST_COLUMNS);
  const sound = body.filter((row) => rowProblem(row, table) === null);
  for (const { cells } of sound) {
    for (let index = Math.min(cells.length, width) - 1; index >= 0; index--) {
      const values = samples[index];
      const cell = cells[index];
      if (cell && values && values.length < VALUES_TO_JUDGE && isFilled(cell)) {
        values.push(cell.trim());
      }
    }
  }
  return samples.slice(0, width).flatMap((values, index) => {
    const heading = headings?.[index]?.trim() ?? "";
    if (heading === "" && values.length === 0) return [];
    const label =
      labelOf(heading.replace(innerName ?? "", "")) || `Column ${index + 1}`;
    return { index, key: keyOf(heading), label, values };
  });
}

function roleOfHeading(column: Sampled, layout: AppLayout): ColumnRole | null {
  const listed = listedRole(layout, column.key);
  if (listed) return listed;
  const shape = shapeOfLabel(column.label);
  if (!shape) return null;
  return shape.type === "number" && shape.isSecret ? "secret" : shape.type;
}

/** Under a heading that says nothing, only what is plainly harmless shows. */
function roleOfValues(column: Sampled, showsProse: boolean): ColumnRole {
  if (all(column, (value) => /^otpauth:/i.test(value))) return "code";
  if (all(column, (value) => /^(?:https?:|www\.)/i.test(value))) return "link";
  if (all(column, isCardNumber)) return "cardNumber";
  if (all(column, isWrittenDate)) return "date";
  const isProse =
    showsProse &&
    column.key !== "" &&
    !couldBePasswords(column) &&
    all(column, (value) => MONEY.test(value) || !NOT_PROSE.test(value));
  return isProse ? "text" : "secret";
}

function all({ values }: Sampled, test: (value: string) => boolean): boolean {
  return values.length > 0 && values.every(test);
}

function couldBePasswords(column: Sampled): boolean {
  const isEachDifferent = new Set(column.values).size === column.values.length;
  return isEachDifferent && all(column, (value) => /^[a-z]{6,}$/.test(value));
}

function isWrittenDate(value: string): boolean {
  return /\D/.test(value) && readDay(value, "day-first") !== null;
}

function titleColumn<Guess extends Sampled & Pick<Column, "role">>(
  columns: readonly Guess[],
  layout: AppLayout,
): Guess | undefined {
  if (columns.some(({ role }) => role === "title")) return undefined;
  const isSheet = layout === SPREADSHEET;
  const worded = columns.filter(
    (column) =>
      !isSheet ||
      column.key === "title" ||
      !all(column, (value) => NO_NAME.test(value)),
  );
  const [named] = TITLE_HEADINGS.flatMap((heading) =>
    worded.filter(({ key }) => key === heading),
  );
  if (named || !isSheet) return named;
  const [first] = columns;
  // A row with no title is named after its link.
  if (first?.role === "link") return undefined;
  const leads = first && worded.includes(first) && !shapeOfLabel(first.label);
  return leads && first.role === "secret"
    ? first
    : worded.find(({ role }) => role === "text");
}

function exampleOf(value: string | undefined, role: ColumnRole): string | null {
  if (!value || UNSHOWN.includes(role) || mentionsSecret(value)) return null;
  return value.slice(0, EXAMPLE_LENGTH);
}
