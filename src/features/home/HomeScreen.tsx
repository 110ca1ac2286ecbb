import { type ReactNode, useEffect, useMemo, useState } from "react";

import { RecordRow } from "../../parts/RecordRow";
import { TabScreen } from "../../parts/TabScreen";
import { countOf } from "../../rules/plural";
import { prepareSearch, searchRecords } from "../../rules/search";
import { useSelected, useVault } from "../../session/context";
import { runWhenIdle } from "../../session/paced";
import type { ScreenProps } from "../../session/route-types";
import { useEditGuard } from "../../session/useAccess";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { List } from "../../ui/List";
import { Logo } from "../../ui/Logo";
import { SearchField } from "../../ui/SearchField";
import { Text } from "../../ui/Text";
import { Agenda } from "./Agenda";
import { BackupNotice } from "./BackupNotice";
import { CategoryGrid } from "./CategoryGrid";
import { DamageNotice } from "./DamageNotice";
import { PinnedFields } from "./PinnedFields";

export function HomeScreen({ navigation }: ScreenProps<"Home">): ReactNode {
  const vault = useVault();
  const guard = useEditGuard();
  const count = useSelected(({ records }) => records.length);
  const isDamaged = useSelected(({ damagedPages }) => damagedPages > 0);
  const addRecord = (): void =>
    guard(() => navigation.navigate("RecordEditor", {}));

  return (
    <TabScreen
      tab="Home"
      body="bare"
      leading={<Logo />}
      title="Papertin"
      subtitle={`${countOf(count, "record")} · on\u00a0this\u00a0phone`}
      actions={
        <>
          <IconButton
            variant="outlined"
            icon="lock-closed"
            label="Lock"
            onPress={() => vault.lock()}
          />
          <IconButton
            variant="filled"
            icon="add"
            label="New record"
            onPress={addRecord}
          />
        </>
      }
    >
      <Searchable>
        {isDamaged && <DamageNotice />}
        {count === 0 && !isDamaged && (
          <EmptyState
            text="No records yet — add your first"
            action={{ label: "Add record", onPress: addRecord }}
          />
        )}
        <PinnedFields />
        <CategoryGrid />
        <BackupNotice />
        <Agenda />
      </Searchable>
    </TabScreen>
  );
}

/** The search field over its children, which give way to the results. */
function Searchable({ children }: { children: ReactNode }): ReactNode {
  const records = useSelected((snapshot) => snapshot.records);
  const [typed, setTyped] = useState("");
  // Not deferred: FlashList breaks if a render with new data is abandoned.
  const query = typed.trim();
  const found = useMemo(() => searchRecords(records, query), [records, query]);
  useEffect(() => runWhenIdle(prepareSearch(records)), [records]);

  return (
    <List
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <RecordRow record={item} showsCategory />}
      header={
        <>
          <SearchField
            label="Search records"
            value={typed}
            onChangeText={setTyped}
          />
          {query === "" ? (
            children
          ) : (
            <Text aria-live="polite" variant="label" tone="third">
              {countOf(found.length, "result")}
            </Text>
          )}
        </>
      }
      empty={
        query !== "" && (
          <EmptyState text="Nothing matches. Secrets and notes are never searched." />
        )
      }
    />
  );
}
