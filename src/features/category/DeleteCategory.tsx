import { type ReactNode, useState } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { BIN_DAYS } from "../../rules/bin";
import type { Category } from "../../rules/model";
import { countOf } from "../../rules/plural";
import { useOpenVault, useSnapshot } from "../../session/context";
import { useReport } from "../../session/useReport";
import { useRouter } from "../../session/useRouter";
import { Button } from "../../ui/Button";
import { Dialog } from "../../ui/Dialog";
import { OptionSheet } from "../../ui/OptionSheet";

interface Props {
  category: Category;
  onDismiss: () => void;
}

/** Asks what becomes of the category's records, then deletes it. */
export function DeleteCategory({ category, onDismiss }: Props): ReactNode {
  const vault = useOpenVault();
  const router = useRouter();
  const report = useReport();
  const { categories, records } = useSnapshot();
  const [isMoving, setIsMoving] = useState(false);
  const others = categories.filter(({ id }) => id !== category.id);
  const count = records.filter(
    ({ categoryId }) => categoryId === category.id,
  ).length;
  const held = countOf(count, "record");

  async function remove(moveTo?: Category): Promise<void> {
    const isDeleted = await report(
      vault.deleteCategory(category.id, moveTo?.id ?? null),
      moveTo ? `${held} moved to ${moveTo.name}` : "Category deleted",
    );
    if (isDeleted) router.popTo("Home");
    else onDismiss();
  }

  if (isMoving) {
    return (
      <OptionSheet
        visible
        title={`Move ${held} to`}
        onDismiss={onDismiss}
        options={others.map((other) => ({
          label: other.name,
          leading: <CategoryBadge category={other} />,
          onPress: () => remove(other),
        }))}
      />
    );
  }

  return (
    <Dialog
      visible
      title={`Delete ${category.name}?`}
      text={
        count === 0
          ? "It holds no records."
          : `It holds ${held}. Deleted records stay in Recently deleted for ${BIN_DAYS} days.`
      }
      onDismiss={onDismiss}
      actions={
        <>
          {count > 0 && others.length > 0 && (
            <Button
              variant="filled"
              label={`Move ${held}`}
              onPress={() => setIsMoving(true)}
            />
          )}
          <Button
            variant="destructive"
            label={count === 0 ? "Delete category" : `Delete ${held}`}
            busyLabel="Deleting…"
            onPress={() => remove()}
          />
          <Button variant="quiet" label="Cancel" onPress={onDismiss} />
        </>
      }
    />
  );
}
