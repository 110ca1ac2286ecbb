import type { ReactNode } from "react";

import { DateField } from "../../parts/DateField";
import { dayOf, shiftDay, timeOf, today } from "../../rules/dates";
import type { Reminder } from "../../rules/model";
import { REMINDERS_MAX } from "../../rules/record";
import { withRenewalReminders } from "../../rules/renewal";
import { useNewId, usePorts } from "../../session/context";
import { Field } from "../../ui/Field";
import { Grid } from "../../ui/Grid";
import { Row } from "../../ui/Row";
import { Segmented } from "../../ui/Segmented";
import { TextField } from "../../ui/TextField";
import { useEdited, useEditor, useProblem } from "./editor-context";
import { RemovableCard } from "./RemovableCard";

const REPEATS = [
  { value: "none", label: "Once" },
  { value: "monthly", label: "Monthly" },
  { value: "yearly", label: "Yearly" },
] as const;

function useReminders(): [
  readonly Reminder[],
  (reminders: readonly Reminder[]) => void,
] {
  const { dispatch } = useEditor();
  const { clock } = usePorts();
  return [
    useEdited(({ record }) => record.reminders),
    (reminders) =>
      dispatch({ kind: "set-reminders", reminders, now: clock.now() }),
  ];
}

export function Reminders(): ReactNode {
  const [reminders] = useReminders();
  return reminders.map((reminder, index) => (
    <ReminderCard
      key={reminder.id}
      reminder={reminder}
      name={`Reminder ${index + 1}`}
    />
  ));
}

function ReminderCard({
  reminder,
  name,
}: {
  reminder: Reminder;
  name: string;
}): ReactNode {
  const { id, fireAt } = reminder;
  const { dispatch } = useEditor();
  const [reminders, setReminders] = useReminders();
  const problem = useProblem(`reminder:${id}`);
  const change = (part: Partial<Reminder>): void =>
    setReminders(
      reminders.map((each) =>
        each === reminder ? { ...each, ...part } : each,
      ),
    );

  return (
    <RemovableCard
      name={name}
      place={`reminder:${id}`}
      onRemove={() => dispatch({ kind: "remove", from: "reminders", id })}
    >
      <Field label="Title">
        <TextField
          hideLabel
          label={`${name} title`}
          placeholder="Reminder"
          hint="The alert shows only this title."
          value={reminder.title}
          onChangeText={(title) => change({ title })}
        />
      </Field>
      <Field label="When" error={problem}>
        <Grid>
          <DateField
            hideLabel
            label={`${name} date`}
            mode="date"
            value={dayOf(fireAt)}
            onChange={(day) => change({ fireAt: `${day}T${timeOf(fireAt)}` })}
          />
          <DateField
            hideLabel
            label={`${name} time`}
            mode="time"
            value={timeOf(fireAt)}
            onChange={(time) => change({ fireAt: `${dayOf(fireAt)}T${time}` })}
          />
        </Grid>
      </Field>
      <Segmented
        label="Repeat"
        value={reminder.repeat}
        options={REPEATS}
        onChange={(repeat) => change({ repeat })}
      />
    </RemovableCard>
  );
}

interface AddProps {
  onAdded: () => Promise<void>;
}

export function AddReminderRow({ onAdded }: AddProps): ReactNode {
  const { dispatch } = useEditor();
  const { clock } = usePorts();
  const newId = useNewId();
  const [reminders, setReminders] = useReminders();

  function add(): Promise<void> {
    const id = newId();
    const fireAt = `${shiftDay(today(clock.now()), 1, "day")}T09:00`;
    setReminders([...reminders, { id, title: "", fireAt, repeat: "none" }]);
    dispatch({ kind: "show", place: `reminder:${id}` });
    return onAdded();
  }

  return (
    <Row
      icon="notifications"
      title="Add reminder"
      value={`${reminders.length} of ${REMINDERS_MAX}`}
      disabled={reminders.length >= REMINDERS_MAX}
      onPress={add}
    />
  );
}

export function useOffersRenewal(): boolean {
  return useEdited(
    ({ record, now }) => withRenewalReminders(record, now, () => "") !== record,
  );
}

export function AddRenewalRow({ onAdded }: AddProps): ReactNode {
  const { get } = useEditor();
  const { clock } = usePorts();
  const newId = useNewId();
  const [, setReminders] = useReminders();

  function add(): Promise<void> {
    setReminders(
      withRenewalReminders(get().record, clock.now(), newId).reminders,
    );
    return onAdded();
  }

  return <Row icon="calendar" title="Add renewal reminders" onPress={add} />;
}
