import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import { BackupScreen } from "./src/features/backup/BackupScreen";
import { CheckBackupScreen } from "./src/features/backup/CheckBackupScreen";
import { DamagedScreen } from "./src/features/backup/DamagedScreen";
import { RestoreScreen } from "./src/features/backup/RestoreScreen";
import { BinScreen } from "./src/features/bin/BinScreen";
import { CategoryEditorScreen } from "./src/features/category/CategoryEditorScreen";
import { CategoryScreen } from "./src/features/category/CategoryScreen";
import { CodesScreen } from "./src/features/codes/CodesScreen";
import { ExportScreen } from "./src/features/export/ExportScreen";
import { SetupScreen } from "./src/features/first-run/SetupScreen";
import { WelcomeScreen } from "./src/features/first-run/WelcomeScreen";
import { HistoryScreen } from "./src/features/history/HistoryScreen";
import { HomeScreen } from "./src/features/home/HomeScreen";
import { ImportScreen } from "./src/features/import/ImportScreen";
import { PaywallScreen } from "./src/features/paywall/PaywallScreen";
import { RecordEditorScreen } from "./src/features/record-editor/RecordEditorScreen";
import { AttachmentScreen } from "./src/features/record/AttachmentScreen";
import { LargeFieldScreen } from "./src/features/record/LargeFieldScreen";
import { RecordScreen } from "./src/features/record/RecordScreen";
import { ShareDetailsScreen } from "./src/features/record/ShareDetailsScreen";
import { RemindersScreen } from "./src/features/reminders/RemindersScreen";
import { ChangePinScreen } from "./src/features/settings/ChangePinScreen";
import { DeleteVaultScreen } from "./src/features/settings/DeleteVaultScreen";
import { PhraseScreen } from "./src/features/settings/PhraseScreen";
import { SettingsScreen } from "./src/features/settings/SettingsScreen";
import { RecoveryScreen } from "./src/features/unlock/RecoveryScreen";
import { UnlockScreen } from "./src/features/unlock/UnlockScreen";
import type { Routes } from "./src/session/route-types";
import { useOpenRouting } from "./src/session/useOpenRouting";
import { LargeButtons } from "./src/ui/Button";
import { Navigation, useStackOptions } from "./src/ui/Navigation";
import { ThemeProvider } from "./src/ui/ThemeProvider";

// With Metro's inline requires, `getComponent` loads a screen at first use.
const Stack = createNativeStackNavigator<Routes>();

/** On a screen with steps, iOS's edge swipe would leave them all at once. */
const STEPS = { gestureEnabled: false };

/** On iOS a swipe back would drop all of their steps, where Back undoes one. */
const IN_STEPS: readonly (keyof Routes)[] = [
  "Setup",
  "Recovery",
  "Restore",
  "CheckBackup",
  "ChangePin",
  "Import",
];

function Navigator({ children }: { children: ReactNode }): ReactNode {
  const options = useStackOptions();
  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        ...options,
        gestureEnabled: !IN_STEPS.includes(route.name),
      })}
    >
      {children}
    </Stack.Navigator>
  );
}

export function FirstRunRoutes(): ReactNode {
  return (
    <ThemeProvider scheme="dark">
      <LargeButtons value>
        <Navigation>
          <Navigator>
            <Stack.Screen name="Welcome" getComponent={() => WelcomeScreen} />
            <Stack.Screen
              name="Setup"
              getComponent={() => SetupScreen}
              options={STEPS}
            />
            <Stack.Screen
              name="Restore"
              getComponent={() => RestoreScreen}
              options={STEPS}
            />
          </Navigator>
        </Navigation>
      </LargeButtons>
    </ThemeProvider>
  );
}

export function LockedRoutes(): ReactNode {
  return (
    <Navigation>
      <Navigator>
        <Stack.Screen name="Unlock" getComponent={() => UnlockScreen} />
        <Stack.Screen
          name="Recovery"
          getComponent={() => RecoveryScreen}
          options={STEPS}
        />
      </Navigator>
    </Navigation>
  );
}

export function DamagedRoutes(): ReactNode {
  return (
    <Navigation>
      <Navigator>
        <Stack.Screen name="Damaged" getComponent={() => DamagedScreen} />
        <Stack.Screen
          name="Restore"
          getComponent={() => RestoreScreen}
          options={STEPS}
        />
        <Stack.Screen
          name="DeleteVault"
          getComponent={() => DeleteVaultScreen}
        />
      </Navigator>
    </Navigation>
  );
}

export function OpenRoutes(): ReactNode {
  return (
    <Navigation {...useOpenRouting()}>
      <Navigator>
        <Stack.Group
          screenOptions={{ animation: "none", gestureEnabled: false }}
        >
          <Stack.Screen name="Home" getComponent={() => HomeScreen} />
          <Stack.Screen name="Codes" getComponent={() => CodesScreen} />
          <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
          <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        </Stack.Group>

        <Stack.Screen name="Category" getComponent={() => CategoryScreen} />
        <Stack.Screen
          name="CategoryEditor"
          getComponent={() => CategoryEditorScreen}
        />
        <Stack.Screen name="Record" getComponent={() => RecordScreen} />
        <Stack.Screen
          name="RecordEditor"
          getComponent={() => RecordEditorScreen}
        />
        <Stack.Screen name="LargeField" getComponent={() => LargeFieldScreen} />
        <Stack.Screen
          name="ShareDetails"
          getComponent={() => ShareDetailsScreen}
        />
        <Stack.Screen name="Attachment" getComponent={() => AttachmentScreen} />
        <Stack.Screen name="History" getComponent={() => HistoryScreen} />

        <Stack.Screen name="ChangePin" getComponent={() => ChangePinScreen} />
        <Stack.Screen name="Phrase" getComponent={() => PhraseScreen} />
        <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
        <Stack.Screen
          name="CheckBackup"
          getComponent={() => CheckBackupScreen}
          options={STEPS}
        />
        <Stack.Screen
          name="Restore"
          getComponent={() => RestoreScreen}
          options={STEPS}
        />
        <Stack.Screen
          name="Import"
          getComponent={() => ImportScreen}
          options={STEPS}
        />
        <Stack.Screen name="Export" getComponent={() => ExportScreen} />
        <Stack.Screen name="Bin" getComponent={() => BinScreen} />
        <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        <Stack.Screen
          name="DeleteVault"
          getComponent={() => DeleteVaultScreen}
        />
      </Navigator>
    </Navigation>
  );
}
