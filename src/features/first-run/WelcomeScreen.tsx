import type { ReactNode } from "react";

import { TRIAL_DAYS } from "../../rules/access";
import type { ScreenProps } from "../../session/route-types";
import { Badge } from "../../ui/Badge";
import { Button } from "../../ui/Button";
import { Inline } from "../../ui/Inline";
import { Intro } from "../../ui/Intro";
import { Logo } from "../../ui/Logo";
import { Pile } from "../../ui/Pile";
import { Row } from "../../ui/Row";
import { Screen } from "../../ui/Screen";
import { Stack } from "../../ui/Stack";
import { Text } from "../../ui/Text";
import { useIsShortWindow } from "../../ui/useIsShortWindow";

const PICTURED = [
  {
    hue: "blue",
    icon: "id-card",
    title: "International passport",
    detail: "Expires Mar 2031",
  },
  { hue: "gold", icon: "flash", title: "Home meter", detail: "0412 3456 789" },
  { hue: "green", icon: "card", title: "GTBank current", detail: "•••• 1111" },
] as const;

export function WelcomeScreen({
  navigation,
}: ScreenProps<"Welcome">): ReactNode {
  const isShort = useIsShortWindow();
  return (
    <Screen body="filled">
      <Stack grow pad="sm" gap="xxl">
        <Inline>
          <Logo size={25} />
          <Text variant="wordmark">Papertin</Text>
        </Inline>
        <Stack grow padY={isShort ? "none" : "xl"}>
          {!isShort && (
            <Pile>
              {PICTURED.map(({ hue, icon, ...row }) => (
                <Row
                  key={hue}
                  {...row}
                  variant="page"
                  leading={<Badge hue={hue} icon={icon} size={38} />}
                />
              ))}
            </Pile>
          )}
        </Stack>
        <Intro
          title="Your important papers, kept on this phone"
          text={`Encrypted and offline, with no account. Free for ${TRIAL_DAYS} days, no card needed.`}
        />
        <Stack gap="sm">
          <Button
            variant="filled"
            label="Create vault"
            onPress={() => navigation.navigate("Setup")}
          />
          <Button
            variant="quiet"
            label="Restore with phrase"
            onPress={() => navigation.navigate("Restore", { from: "backup" })}
          />
        </Stack>
      </Stack>
    </Screen>
  );
}
