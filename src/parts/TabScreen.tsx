import { CommonActions } from "@react-navigation/native";
import type { ReactNode } from "react";

import { usePorts } from "../session/context";
import { useRouter } from "../session/useRouter";
import { Screen, type ScreenLayoutProps } from "../ui/Screen";
import { TabBar } from "../ui/TabBar";

const TABS = [
  { key: "Home", label: "Home", icon: "home" },
  { key: "Codes", label: "Codes", icon: "timer" },
  { key: "Reminders", label: "Reminders", icon: "notifications" },
  { key: "Settings", label: "Settings", icon: "settings" },
] as const;

type Tab = (typeof TABS)[number]["key"];

interface Props extends Omit<ScreenLayoutProps, "tabBar"> {
  tab: Tab;
}

export function TabScreen({ tab, ...screen }: Props): ReactNode {
  const router = useRouter();
  const { haptics } = usePorts();

  // Home stays under every other tab, so Android's back button leads there.
  function select(name: Tab): void {
    if (name === tab) return;
    haptics.tick();
    router.dispatch((state) => {
      const home = { name: "Home", key: state.routes[0]?.key };
      const routes = name === "Home" ? [home] : [home, { name }];
      return CommonActions.reset({ routes });
    });
  }

  return (
    <Screen
      {...screen}
      tabBar={<TabBar tabs={TABS} active={tab} onSelect={select} />}
    />
  );
}
