import { drawPassport, drawQr } from "./support/pictures";
import { expect, test } from "./support/test";

test("a passport goes from scan to reminders to renewal", async ({ app }) => {
  const alertDays = async () =>
    (await app.phone.control("pendingAlerts")).map(({ at }) =>
      new Date(at).toISOString().slice(0, 10),
    );
  await app.start();
  await app.phone.showToCamera(
    drawPassport([
      "P<NGASPECIMEN<<ADA<NGOZI<<<<<<<<<<<<<<<<<<<<",
      "B000000177NGA8803090F330520100000000011<<<04",
    ]),
  );
  await app.press("New record", "Category: Banking");
  await app.role("radio", "IDs and Licenses").click();
  await app.press("Scan passport");

  await expect(app.input("Passport number")).toHaveValue("B00000017", {
    timeout: 90_000,
  });
  await expect(app.input("Surname")).toHaveValue("Specimen");
  await expect(app.input("Given names")).toHaveValue("Ada Ngozi");
  await expect(app.input("Belongs to")).toHaveValue("Ada");
  await expect(app.button("Expiry date: 20 May 2033")).toBeVisible();

  await app.press("Add renewal reminders");
  await expect(app.button(/^Add reminder/)).toBeDisabled();
  await app.save();
  await expect.poll(alertDays).toEqual(["2032-08-20", "2032-11-20"]);

  await app.pickDate("Renewed", "2043-05-31");
  await expect.poll(alertDays).toEqual(["2042-08-31", "2042-11-30"]);
});

test("a QR code sets up a one-time code, and one of another kind is refused", async ({
  app,
}) => {
  await app.start();
  await app.phone.showToCamera(await drawQr("https://example.com/menu"));
  await app.press("New record", "Add one-time code", "Scan QR code");
  await expect(app.text("Invalid setup key")).toBeInViewport();

  await app.phone.showToCamera(
    await drawQr(
      "otpauth://totp/Mail:ada?secret=JBSWY3DPEHPK3PXP&issuer=Mail&digits=8&algorithm=SHA256",
    ),
  );
  await app.press("Scan QR code");
  await expect(app.text(/^\d{4} \d{4}$/)).toBeVisible();
  await app.save();
  expect((await app.phone.control("snapshot")).records).toMatchObject([
    {
      title: "Mail",
      otpSecret: "JBSWY3DPEHPK3PXP",
      otpDigits: 8,
      otpAlgorithm: "SHA256",
    },
  ]);
});

test("a card can be entered by hand in place of a scan", async ({ app }) => {
  await app.start();
  await app.press("New record", "Scan card", "Enter manually");
  await app.fill({ "Card number": "5060 9900 0001 4872 461", Expiry: "1229" });
  await expect(app.text(/card number looks mistyped/)).toBeVisible();
  await app.fill({ "Card number": "5060 9900 0001 4872 460" });
  await expect(app.text("Verve")).toBeVisible();
  await expect(app.input("Expiry")).toHaveValue("12/29");
});
