import { type ReactNode, useMemo, useState } from "react";

import { CategoryBadge } from "../../parts/CategoryBadge";
import { RecordRow } from "../../parts/RecordRow";
import { ownedBy, ownersOf } from "../../rules/owners";
import { useCategory, useSelected } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useEditGuard } from "../../session/useAccess";
import { Chip } from "../../ui/Chip";
import { ChipRow } from "../../ui/ChipRow";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { List } from "../../ui/List";
import { Screen } from "../../ui/Screen";
import { CategoryOptions } from "./CategoryOptions";

export function CategoryScreen({
  navigation,
  route,
}: ScreenProps<"Category">): ReactNode {
  const { categoryId } = route.params;
  const category = useCategory(categoryId);
  const guard = useEditGuard();
  const goBack = (): void => navigation.goBack();
  const addRecord = (): void =>
    guard(() => navigation.navigate("RecordEditor", { categoryId }));

  // It has just been deleted, and the screen is on its way out.
  if (!category) return <Screen onBack={goBack} />;

  return (
    <Screen
      body="bare"
      title={category.name}
      leading={<CategoryBadge category={category} />}
      onBack={goBack}
      actions={
        <>
          <CategoryOptions category={category} />
          <IconButton
            variant="filled"
            icon="add"
            label="New record"
            onPress={addRecord}
          />
        </>
      }
    >
      <Records categoryId={categoryId} onAdd={addRecord} />
    </Screen>
  );
}

function Records({
  categoryId,
  onAdd,
}: {
  categoryId: string;
  onAdd: () => void;
}): ReactNode {
  const records = useSelected((snapshot) => snapshot.records);
  const held = useMemo(
    () => records.filter((record) => record.categoryId === categoryId),
    [records, categoryId],
  );
  const owners = useMemo(() => ownersOf(held), [held]);
  const [chosen, setChosen] = useState<string>();
  const hasChoice = owners.length > 1;
  const owner = owners.find((name) => hasChoice && name === chosen);

  return (
    <List
      data={owner ? ownedBy(held, owner) : held}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RecordRow record={item} />}
      header={
        hasChoice && (
          <ChipRow label="Belongs to">
            {[undefined, ...owners].map((name) => (
              <Chip
                key={name ?? ""}
                label={name ?? "Everyone"}
                selected={name === owner}
                onPress={() => setChosen(name)}
              />
            ))}
          </ChipRow>
        )
      }
      empty={
        <EmptyState
          text="Nothing is kept here yet."
          action={{ label: "Add record", onPress: onAdd }}
        />
      }
    />
  );
}
