import { describe, expect, it, jest } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { nativeSystem } from "../../modules/papertin-system/native-system";
import { createClipboard } from "../../src/device/clipboard";
import { launchErrand, runErrand } from "../../src/device/lifecycle";
import { screenGuard } from "../../src/device/screen-guard";
import { SystemDatePicker } from "../../src/device/SystemDatePicker";
import { OverlayHost } from "../../src/ui/OverlayHost";
import { ThemeProvider } from "../../src/ui/ThemeProvider";
import { moveApp, setFocus, showSheet } from "./fakes/app-state";
import { describeOn, IS_ANDROID, settle } from "./fakes/state";
import { system } from "./fakes/system";
import { watchPresence } from "./presence";

describe("lifecycle", () => {
  it("reports leaving as leaving once an errand is over", async () => {
    const presence = watchPresence();
    await runErrand(() => Promise.reject(new Error("No"))).catch(() => null);
    await launchErrand(async () => null);
    await showSheet();
    moveApp("background");
    expect(presence.at(-1)).toBe("background");
  });

  it("excuses the background behind a sheet on Android only", async () => {
    const presence = watchPresence();
    await runErrand(async () => moveApp("background"));
    expect(presence).toEqual([IS_ANDROID ? "errand" : "background"]);
  });
});

describe("clipboard", () => {
  async function copyCvv() {
    const clipboard = createClipboard(nativeSystem.copySensitive.bind(null));
    await clipboard.copySensitive("737", 40);
    return clipboard;
  }

  it("leaves the system to clear a secret, but not plain text", async () => {
    const clipboard = await copyCvv();
    expect(system.clip).toEqual({ text: "737", clearsInSeconds: 40 });
    await clipboard.copy("GTBank");
    expect(system.clip).toEqual({ text: "GTBank", clearsInSeconds: Infinity });
  });

  describeOn("ios", () => {
    it("never brings up the paste prompt", async () => {
      await (await copyCvv()).clearSensitive("737");
      expect(system.pastePrompts).toBe(0);
    });
  });

  describeOn("android", () => {
    it.each(["737", null])("clears a secret remembered as %s", async (text) => {
      await (await copyCvv()).clearSensitive(text);
      expect(system.clip.text).toBe("");
    });

    it("waits for focus, and so spares what another app copied", async () => {
      const clipboard = await copyCvv();
      setFocus(false);
      system.clip.text = "a payment reference";
      const clearing = clipboard.clearSensitive("737");
      await settle();
      setFocus(true);
      await clearing;
      expect(system.clip.text).toBe("a payment reference");
    });
  });
});

describe("screen guard", () => {
  it("stays out of the switcher after a phrase screen closes", async () => {
    const showInSwitcher = screenGuard.hideFromSwitcher();
    const allowCapture = screenGuard.blockCapture();
    await settle();
    expect(system.blocksCapture).toBe(true);
    allowCapture();
    await settle();
    expect(system).toMatchObject({
      blocksCapture: IS_ANDROID,
      switcherBlur: IS_ANDROID ? 0 : 1,
    });
    showInSwitcher();
    await settle();
    expect(system).toMatchObject({ blocksCapture: false, switcherBlur: 0 });
  });

  it("guards a window that was not there at first", async () => {
    system.hasWindow = false;
    const allowCapture = screenGuard.blockCapture();
    await settle();
    system.hasWindow = true;
    moveApp("active");
    expect(system.blocksCapture).toBe(true);
    allowCapture();
  });
});

function Themed({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeProvider>
      <OverlayHost>{children}</OverlayHost>
    </ThemeProvider>
  );
}

describe("date picker", () => {
  const CHOSEN = new Date(2028, 1, 29, 23, 30);
  const CASES: ["date" | "time", string, string][] = [
    ["date", "2027-03-28", "2028-02-29"],
    ["time", "09:00", "23:30"],
  ];

  function picker(mode: "date" | "time", value: string, onPick = jest.fn()) {
    const props = { mode, value, onPick, onCancel: jest.fn() };
    return <SystemDatePicker label="Expiry" {...props} />;
  }

  describeOn("ios", () => {
    it.each(CASES)("gives the %s on the wheels", async (mode, from, to) => {
      const onPick = jest.fn();
      render(picker(mode, from, onPick), { wrapper: Themed });
      const [, wheels] = await screen.findAllByLabelText("Expiry");
      fireEvent(wheels!, "change", { nativeEvent: { timestamp: +CHOSEN } });
      fireEvent.press(screen.getByRole("button", { name: "Done" }));
      expect(onPick.mock.calls).toEqual([[to]]);
    });
  });

  describeOn("android", () => {
    it.each(CASES)("gives the %s from one dialog", async (mode, from, to) => {
      const onPick = jest.fn();
      render(picker(mode, from));
      const { dialog } = system;
      screen.rerender(picker(mode, from, onPick));
      expect(system.dialog).toBe(dialog);
      dialog?.answer({ action: `${mode}SetAction`, timestamp: +CHOSEN });
      await settle();
      expect(onPick.mock.calls).toEqual([[to]]);
    });

    it("closes on return when a lock came in the background", async () => {
      render(picker("date", "2027-03-28"));
      expect(system.dialog?.shows.getDate()).toBe(28);
      moveApp("background");
      screen.unmount();
      await settle();
      moveApp("active");
      expect(system.dialog).toBeNull();
    });
  });
});
