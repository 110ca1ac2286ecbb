import type { ReactNode } from "react";
import { ScrollView } from "react-native";

import { useAppFonts } from "../../../src/ui/fonts";
import { OverlayHost } from "../../../src/ui/OverlayHost";
import { Stack } from "../../../src/ui/Stack";
import { Text } from "../../../src/ui/Text";
import { ThemeProvider } from "../../../src/ui/ThemeProvider";
import { ClockSection } from "./ClockSection";
import { ConditionsSection } from "./ConditionsSection";
import { AlertsSection, SharedTextSection } from "./OutputSections";
import type { PanelProps } from "./panel-props";
import { PlanSection } from "./PlanSection";
import { SampleSection } from "./SampleSection";

export function Panel(props: PanelProps): ReactNode {
  if (!useAppFonts()) return null;
  return (
    <ThemeProvider>
      <OverlayHost>
        <ScrollView>
          <Stack gutter padY="lg" gap="lg">
            <Stack gap="xs">
              <Text variant="title">Dev panel</Text>
              <Text variant="small" tone="third">
                Plays the phone around the app. It never ships.
              </Text>
            </Stack>
            <SampleSection {...props} />
            <SharedTextSection />
            <ClockSection {...props} />
            <PlanSection {...props} />
            <ConditionsSection {...props} />
            <AlertsSection {...props} />
          </Stack>
        </ScrollView>
      </OverlayHost>
    </ThemeProvider>
  );
}
