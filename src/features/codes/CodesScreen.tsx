import { type ReactNode, useMemo, useState } from "react";

import { CodeRow } from "../../parts/CodeRow";
import { TabScreen } from "../../parts/TabScreen";
import { isSecretField } from "../../rules/field";
import type { VaultRecord } from "../../rules/model";
import { searchRecords } from "../../rules/search";
import { useSelected } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useEditGuard } from "../../session/useAccess";
import { EmptyState } from "../../ui/EmptyState";
import { List } from "../../ui/List";
import { SearchField } from "../../ui/SearchField";

/** About a screenful. */
const SEARCH_ABOVE = 8;
const LOGIN_LABEL = /^(?:account|e-?mail|login|user ?name)$/i;

export function CodesScreen({ navigation }: ScreenProps<"Codes">): ReactNode {
  const guard = useEditGuard();
  const records = useSelected((snapshot) => snapshot.records);
  const coded = useMemo(
    () => records.filter(({ otpSecret }) => otpSecret !== null),
    [records],
  );
  const [query, setQuery] = useState("");
  const isSearching = query.trim() !== "";

  return (
    <TabScreen tab="Codes" title="Codes" body="bare">
      <List
        data={isSearching ? searchRecords(coded, query) : coded}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <CodeRow record={item} title={nameOf(item)} />
        )}
        header={
          (isSearching || coded.length > SEARCH_ABOVE) && (
            <SearchField
              label="Search codes"
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        empty={
          isSearching ? (
            <EmptyState text="No code matches. Try the service's name." />
          ) : (
            <EmptyState
              text="Add a one-time code to any record and it appears here."
              action={{
                label: "Add record",
                onPress: () =>
                  guard(() => navigation.navigate("RecordEditor", {})),
              }}
            />
          )
        }
      />
    </TabScreen>
  );
}

/** Tells two accounts with one service apart. */
function nameOf({ title, owner, fields }: VaultRecord): string {
  const login = fields.find(
    (field) => LOGIN_LABEL.test(field.label) && !isSecretField(field),
  );
  const whose = login?.value ?? owner;
  return title.includes(whose) ? title : `${title} · ${whose}`;
}
