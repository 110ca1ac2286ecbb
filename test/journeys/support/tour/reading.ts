import type { Leg } from "./leg";

export const tabs: Leg = async (app, stop) => {
  await app.start("sample");
  await stop("Home", app.heading("To renew"));
  await app.fill({ "Search records": "number" });
  await stop("Search", app.text(/^\d+ results$/));
  await app.fill({ "Search records": "zzz" });
  await stop("Search, nothing found", app.text("0 results"));
  await app.press("Clear search");
  await app.openTab("Codes");
  await stop("Codes", app.heading("Codes"));
  await app.phone.control("setConditions", { refusesNotifications: true });
  await app.openTab("Reminders");
  await stop("Reminders, alerts off", app.text(/^Notifications are off/));

  await app.openTab("Home");
  await app.openRecord("Home router", "Internet");
  await app.row("History").click();
  await stop("History", app.heading("Earlier versions"));
  await app.press(/The next edit/, "Show Password");
  await stop("An earlier version", app.button("Hide Password"));
};

export const records: Leg = async (app, stop) => {
  await app.start("sample");
  await app.row("IDs and Licenses").click();
  await stop("Category", app.role("radio", "Everyone"));
  await app.row("Driver's licence").click();
  await stop("Record, expiring", app.button("Renewed"));
  await app.press("Renewed");
  await stop("Date picker", app.role("dialog"));
  await app.press("Cancel", /^Licence front/);
  await stop("Photo", app.button("Zoom in"));
  await app.press("Remove attachment");
  await stop("Remove attachment", app.role("dialog"));
  await app.press("Cancel", "Back", "Back", "Back");

  await app.openRecord("GTBank current");
  await app.press("Copy BVN");
  await stop("Record, copied", app.text(/^Clipboard clears/));
  await app.press(/^Account number: /);
  await stop("Large field", app.button("Pin to Home"));
  await app.press("Close", "BVN: hidden");
  await stop("Large field, masked", app.button("Show"));
  await app.press("Close", "Share details");
  await stop("Share details", app.heading("Preview"));
  await app.press("Back", /^Account letter/);
  await stop("PDF", app.role("img", "Page 1"));
  await app.press("Back", /^Internet banking/);
  await stop("Open link", app.role("dialog"));
  await app.press("Cancel", "Delete record");
  await stop("Record deleted", app.button("Undo"));
};
