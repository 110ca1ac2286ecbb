import type { ReactNode } from "react";

import { TabScreen } from "../../parts/TabScreen";
import { backupLine } from "../../rules/backup-line";
import { useSnapshot } from "../../session/context";
import type { ScreenProps } from "../../session/route-types";
import { useAccess, useEditGuard } from "../../session/useAccess";
import { Button } from "../../ui/Button";
import { Group } from "../../ui/Group";
import { Row } from "../../ui/Row";
import { Section } from "../../ui/Section";
import { LockSection } from "./LockSection";
import { subscriptionRow } from "./settings-model";

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactNode {
  const { backup, bin } = useSnapshot();
  const access = useAccess();
  const guard = useEditGuard();
  return (
    <TabScreen tab="Settings" title="Settings">
      <LockSection />
      <Section label="Your data">
        <Group>
          <Row
            icon="archive"
            title="Back up"
            detail={backupLine(backup)}
            detailTone={backup.changesSince > 0 ? "attention" : "third"}
            onPress={() => navigation.navigate("Backup")}
          />
          <Row
            icon="checkmark-circle"
            title="Check a backup"
            onPress={() => navigation.navigate("CheckBackup")}
          />
          <Row
            icon="download"
            title="Import"
            onPress={() => guard(() => navigation.navigate("Import"))}
          />
          <Row
            icon="grid"
            title="Export CSV"
            onPress={() => navigation.navigate("Export")}
          />
          <Row
            icon="trash-bin"
            title="Recently deleted"
            value={bin.length > 0 ? String(bin.length) : null}
            onPress={() => navigation.navigate("Bin")}
          />
        </Group>
      </Section>
      <Section label="Subscription">
        <Group>
          <Row
            icon="ribbon"
            {...subscriptionRow(access)}
            onPress={() => navigation.navigate("Paywall")}
          />
        </Group>
      </Section>
      <Button
        variant="destructive"
        label="Delete vault"
        onPress={() => navigation.navigate("DeleteVault")}
      />
    </TabScreen>
  );
}
