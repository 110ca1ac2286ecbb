import { type ReactNode, useState } from "react";

import { formatDay } from "../../rules/dates";
import { FIELD_TYPE_NAMES, isSecretField } from "../../rules/field";
import { FIELD_TYPES } from "../../rules/model";
import type {
  Choices,
  Column,
  ColumnRole,
  DateOrder,
  TableReading,
} from "../../transfer/import-model";
import { readDay } from "../../transfer/typed-dates";
import { Group } from "../../ui/Group";
import { OptionSheet } from "../../ui/OptionSheet";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { Segmented } from "../../ui/Segmented";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";

interface RoleOption {
  role: ColumnRole;
  label: string;
  detail?: string;
}

const ROLES: readonly RoleOption[] = [
  { role: "title", label: "Title" },
  { role: "category", label: "Category" },
  { role: "notes", label: "Notes" },
  { role: "link", label: "Link" },
  { role: "code", label: "Code key", detail: "Makes one-time codes" },
  { role: "skip", label: "Skipped", detail: "Left out of the import" },
  ...FIELD_TYPES.map((type) => ({
    role: type,
    label: FIELD_TYPE_NAMES[type],
    ...(isSecretField({ type }) && { detail: "Hidden until you tap the eye" }),
  })),
  { role: "kind", label: "Kind of item", detail: "Such as login or card" },
  {
    role: "fields",
    label: "Several fields",
    detail: "A label and value a line",
  },
];

interface Props {
  table: TableReading;
  choices: Choices;
  onChange: (change: Choices) => void;
}

/** How a table was understood, with the means to correct it. */
export function TableChoices({ table, choices, onChange }: Props): ReactNode {
  // Kept while the sheet slides away, so that its title does not blank.
  const [column, setColumn] = useState<Column | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      {table.unclearDate !== null && (
        <DateQuestion
          example={table.unclearDate}
          order={choices.dateOrder ?? null}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      <Section label="Columns">
        <Group>
          {table.columns.map((one) => (
            <Row
              key={one.index}
              aria-label={`${one.label}: ${nameOf(one.role)}`}
              title={one.label}
              tone={one.role === "skip" ? "third" : "main"}
              detail={one.example}
              value={nameOf(one.role)}
              valueTone="second"
              onPress={() => {
                setColumn(one);
                setIsChoosing(true);
              }}
            />
          ))}
        </Group>
        <Group>
          <SwitchRow
            title="The file has headings"
            detail="Turn off if its first row is a record"
            checked={table.hasHeadings}
            onChange={(hasHeadings) => onChange({ hasHeadings })}
          />
        </Group>
      </Section>
      {column && (
        <OptionSheet
          visible={isChoosing}
          title={`Import “${column.label}” as`}
          onDismiss={() => setIsChoosing(false)}
          options={ROLES.map(({ role, ...option }) => ({
            ...option,
            selected: role === column.role,
            onPress: () =>
              onChange({ roles: { ...choices.roles, [column.index]: role } }),
          }))}
        />
      )}
    </>
  );
}

function nameOf(role: ColumnRole): string {
  return ROLES.find((option) => option.role === role)?.label ?? "";
}

interface DateQuestionProps {
  example: string;
  order: DateOrder | null;
  onChange: (order: DateOrder | null) => void;
}

function DateQuestion({
  example,
  order,
  onChange,
}: DateQuestionProps): ReactNode {
  const readings = (["day-first", "month-first"] as const).map((value) => ({
    value,
    label: formatDay(readDay(example, value) ?? example),
  }));
  return (
    <Section label="Dates">
      <Text tone="second">
        {`Which day is ${example}? Your answer applies to every date like it.`}
      </Text>
      <Segmented<DateOrder | null>
        label={`The day meant by ${example}`}
        value={order}
        options={[...readings, { value: null, label: "As typed" }]}
        onChange={onChange}
      />
    </Section>
  );
}
