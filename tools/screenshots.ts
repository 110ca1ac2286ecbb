// Redraws docs/screens.png from the app that `npm run dev` is serving.
import { chromium } from "@playwright/test";

import { App } from "../test/journeys/support/app";
import { chromiumOptions } from "../test/journeys/support/chromium";

const DEV_URL = process.env.PAPERTIN_URL ?? "http://localhost:8081";
const OUTPUT = "docs/screens.png";
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 };

async function takeShots(app: App): Promise<Buffer[]> {
  const shots: Buffer[] = [];
  async function shoot(theme: "light" | "dark"): Promise<void> {
    await app.phone.setTheme(theme);
    shots.push(await app.page.screenshot());
  }

  await app.launch();
  await shoot("light");
  await app.start("sample");
  await app.heading("To renew").waitFor();
  await shoot("light");
  await app.row("IDs and Licenses").click();
  await app.row("NIN").waitFor();
  await shoot("light");
  await app.press("Back");
  await app.openRecord("GTBank current");
  await shoot("light");
  await app.press("Back", "Back");
  await app.openTab("Reminders");
  await app.press("Allow notifications");
  await app.button("Allow notifications").waitFor({ state: "hidden" });
  await shoot("dark");
  return shots;
}

function stripOf(shots: readonly Buffer[]): string {
  const pictures = shots.map(
    (shot) => `<img src="data:image/png;base64,${shot.toString("base64")}">`,
  );
  return `
    <style>
      body { margin: 0 }
      main { display: flex; gap: 24px; width: max-content; padding: 32px; background: #d9d8d4 }
      img { width: ${PHONE.viewport.width}px; border-radius: 26px }
    </style>
    <main>${pictures.join("")}</main>`;
}

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const phone = await browser.newPage({
      ...PHONE,
      baseURL: DEV_URL,
      locale: "en-GB",
      reducedMotion: "reduce",
    });
    // With no socket connected, Metro cannot reload the page between shots.
    await phone.routeWebSocket(/./, () => undefined);
    const shots = await takeShots(new App(phone));

    const strip = await browser.newPage(PHONE);
    await strip.setContent(stripOf(shots));
    await strip.locator("main").screenshot({ path: OUTPUT });
  } finally {
    await browser.close();
  }
}

void main();
