import { expect, test } from "./support/test";

test("three family members' passports are told apart", async ({ app }) => {
  const numbers = { Me: "A10000001", Mum: "B20000002", Tọ́lá: "C30000003" };
  await app.start(
    Object.entries(numbers).map(([owner, number]) => ({
      title: "Passport",
      category: "IDs and Licenses",
      owner,
      fields: { "Passport number": number },
    })),
  );
  await app.press("IDs and Licenses, 3 records");
  await expect(app.row("Passport")).toHaveCount(3);

  for (const [owner, number] of Object.entries(numbers)) {
    await app.role("radio", owner).click();
    await expect(app.row("Passport")).toHaveText([new RegExp(owner)]);
    await app.row("Passport").click();
    await expect(app.text(number)).toBeVisible();
    await app.press("Back");
  }

  await app.press("Back");
  await app.fill({ "Search records": "international passport tola" });
  await expect(app.row("Passport")).toHaveText([/Tọ́lá/]);
});

test("a category's fields survive a lock and start its records", async ({
  app,
}) => {
  await app.start();
  await app.press("New category", "Save");
  await expect(app.text("Enter a name")).toBeVisible();
  await app.role("radio", "Icon: wifi").click();
  await app.press("Add field", "Add field", "Add field");
  await app.fill({
    Name: "Routers",
    "Field 1 label": "Key",
    "Field 2 label": "Network",
    "Field 3 label": "key",
  });
  await app.press("Field 1 type: Text");
  await app.role("radio", "Secret").click();
  await app.press("Move Network up", "Save");
  await expect(app.text("Another field has this label")).toBeVisible();
  await app.press("Remove key", "Close", "Keep editing");

  await app.phone.control("lock");
  await app.unlock();
  await expect(app.input("Field 1 label")).toHaveValue("Network");
  await expect(app.role("radio", "Icon: wifi")).toBeChecked();

  await app.phone.control("setConditions", { isDiskFull: true });
  await app.press("Save");
  await expect(app.text(/^This phone is full/)).toBeVisible();
  await app.phone.control("setConditions", { isDiskFull: false });
  await app.press("Save", "Routers, 0 records", "Add record");
  await expect(app.input("Network")).toBeVisible();
  await expect(app.button("Show Key")).toBeVisible();
});

test("a default category is renamed, or left alone if that is discarded", async ({
  app,
}) => {
  await app.start();
  await app.press("Vehicles, 0 records", "Category options", "Rename category");
  await app.fill({ Name: "Cars" });
  await app.press("Save", "Category options", "Edit category");
  await app.fill({ Name: "Lorries" });
  await app.press("Close", "Discard", "Back", "Lock");
  await app.unlock();
  await expect(app.button("Cars, 0 records")).toBeVisible();
});

test("deleting a category moves its records or bins them", async ({ app }) => {
  await app.start([
    { title: "Car cover", category: "Insurance" },
    { title: "Corolla", category: "Vehicles" },
  ]);
  await app.press("Insurance, 1 record", "Category options", "Delete category");
  await app.press("Move 1 record", "Vehicles");
  await expect(app.text("1 record moved to Vehicles")).toBeVisible();

  await app.press("Vehicles, 2 records", "Category options", "Delete category");
  await app.press("Delete 2 records");
  await expect(app.text("No records yet — add your first")).toBeVisible();
  await expect(app.button(/, 0 records$/)).toHaveCount(4);
  expect((await app.phone.control("snapshot")).bin).toHaveLength(2);
});
