import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { TARGET } from "../../src/ui/tokens";
import { expect, test } from "./support/test";
import { TOUR } from "./support/tour/tour";

const CONTROLS =
  "input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]";

async function axeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    // The default mode opens a page for each run, to reach frames. We have none.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

function smallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((one) => Math.min(one.offsetWidth, one.offsetHeight) < least)
          .map((one) => one.ariaLabel ?? one.innerText),
      TARGET,
    );
}

for (const [part, walk] of Object.entries(TOUR)) {
  test(`axe passes ${part} in both themes, and every target fits a thumb`, async ({
    app,
    page,
  }) => {
    await walk(app, async (name, sign) => {
      await expect(sign, name).toBeVisible();
      expect.soft(await smallTargets(page), name).toEqual([]);
      for (const colorScheme of ["light", "dark"] as const) {
        await app.phone.setTheme(colorScheme);
        expect
          .soft(await axeViolations(page), `${name}, ${colorScheme}`)
          .toEqual([]);
      }
    });
  });
}

test("a masked value is not spoken, and a revealed number is read digit by digit", async ({
  app,
}) => {
  await app.start([
    {
      title: "Visa",
      formId: "card",
      fields: { "Card number": "4539148803436467", "Card PIN": "5083" },
      otpSecret: "JBSWY3DPEHPK3PXP",
    },
  ]);
  await app.openRecord("Visa");
  await expect(app.button("Card number · Visa: hidden")).toBeVisible();
  await expect(app.button("Card PIN: hidden")).toBeVisible();
  const spoken = await app.role("main").ariaSnapshot();
  expect(spoken).not.toMatch(/4539|4 5 3 9,|5083/);

  await app.press("Show Card number", "Show Card PIN");
  await expect(app.button(/: 4 5 3 9, 1 4 8 8, /)).toBeVisible();
  await expect(app.button("Card PIN: 5 0 8 3")).toBeVisible();
  await expect(app.role("group", /^One-time code:( \d){6}$/)).toBeVisible();
});
