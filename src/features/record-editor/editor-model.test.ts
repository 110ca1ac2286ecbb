import { describe, expect, it } from "vitest";

import { readCardText } from "../../rules/card";
import {
  blankCategory,
  DEFAULT_CATEGORY_IDS,
  defaultCategories,
} from "../../rules/category";
import { formsOf } from "../../rules/forms";
import type { Category, FieldValue, VaultRecord } from "../../rules/model";
import { blankRecord } from "../../rules/record";
import type { Draft } from "../../vault/api";
import { beginEditing, draftOf } from "./editor-draft";
import {
  type EditorAction,
  type EditorState,
  reduceEditor,
} from "./editor-model";
import { differs, problemsOf, resultOf } from "./editor-result";
import { agreedCard } from "./scan-model";

const NOW = new Date(2027, 0, 7, 12).getTime();
const KEY = "JBSWY3DPEHPK3PXP";
const WIFI: Category = {
  ...blankCategory("wifi", [], NOW),
  fieldTemplate: [{ label: "Network name", type: "text", required: true }],
};
const CATEGORIES = [...defaultCategories(NOW), WIFI];
const SAVE: EditorAction = { kind: "try-save", now: NOW };
const TITLE: EditorAction = { kind: "set", details: { title: "Savings" } };

function saved(parts: Partial<VaultRecord> = {}): VaultRecord {
  return {
    ...blankRecord("old", DEFAULT_CATEGORY_IDS.banking, 0),
    title: "Old",
    ...parts,
  };
}

function field(label: string, value: string): FieldValue {
  return { label, value, type: "text", isSecret: false };
}

function open(record?: VaultRecord, draft: Draft | null = null): EditorState {
  const vault = {
    findRecord: (id: string) =>
      id === "old" ? (record ?? saved()) : undefined,
    readDraft: () => draft,
  };
  return beginEditing(
    { recordId: record?.id, categoryId: DEFAULT_CATEGORY_IDS.banking },
    {
      vault,
      categories: CATEGORIES,
      fallback: WIFI,
      newId: () => "new",
      now: NOW,
    },
  ).initial;
}

function after(state: EditorState, ...actions: EditorAction[]): EditorState {
  return actions.reduce(reduceEditor, state);
}

function keyOf(state: EditorState, label: string): number {
  return state.record.fields.find((each) => each.label === label)?.key ?? -1;
}

function typed(state: EditorState, label: string, value: string): EditorState {
  return after(state, {
    kind: "change-field",
    key: keyOf(state, label),
    change: { value },
  });
}

function labels(state: EditorState): string[] {
  return state.record.fields.map(({ label }) => label);
}

function problems(state: EditorState): Record<string, string | null> {
  return Object.fromEntries(problemsOf(state));
}

describe("the editor's fields", () => {
  it("saves a title alone, with none of the template's blanks", () => {
    const state = after(open(), TITLE, SAVE);
    expect(problems(state)).toEqual({});
    expect(resultOf(state)).toEqual({
      ...blankRecord("new", DEFAULT_CATEGORY_IDS.banking, NOW),
      title: "Savings",
    });
  });

  it("offers empty template fields again without moving the saved ones", () => {
    const record = saved({
      fields: [field("Branch", "Yaba"), field("bvn", "1")],
    });
    expect(labels(open(record))).toEqual([
      "Branch",
      "Account number",
      "Sort code",
      "bvn",
      "BIC",
    ]);
    expect(resultOf(open(record))).toEqual(record);
  });

  it("keeps what was typed through every category and form", () => {
    let state = typed(typed(open(), "Account number", "0123"), "BVN", "22");
    const expected = new Set(resultOf(state).fields);
    for (const category of CATEGORIES) {
      for (const formId of [
        null,
        ...formsOf(category.id).map(({ id }) => id),
      ]) {
        state = after(state, { kind: "choose-form", category, formId });
        expect(new Set(resultOf(state).fields)).toEqual(expected);
      }
    }
    expect(labels(state)).toEqual(["Network name", "Account number", "BVN"]);
  });

  it("moves and removes fields, and stops at the ends", () => {
    const state = open();
    const moved = after(
      state,
      { kind: "move-field", index: 0, by: -1 },
      { kind: "move-field", index: 3, by: -1 },
      { kind: "remove-field", key: keyOf(state, "Sort code") },
    );
    expect(labels(moved)).toEqual(["Account number", "BIC", "BVN"]);
  });

  it("replaces only the field that is typed in, so the others need no render", () => {
    const before = open();
    const changed = typed(before, "BVN", "2").record.fields.filter(
      (each) => !before.record.fields.includes(each),
    );
    expect(changed).toMatchObject([{ label: "BVN" }]);
  });

  it("counts as changed only while something would be lost", () => {
    const state = open();
    const changed = typed(state, "BIC", "G");
    expect(differs(changed, state)).toBe(true);
    expect(differs(typed(changed, "BIC", ""), state)).toBe(false);
    expect(
      differs(
        after(state, { kind: "choose-form", category: WIFI, formId: null }),
        state,
      ),
    ).toBe(false);
  });

  it("adds a scanned card to a record of any category, keeping its title", () => {
    const reading = readCardText(["4111111111111111", "08/29"]);
    const scan = agreedCard([reading, reading]) ?? expect.unreachable();
    expect(
      resultOf(
        after(open(saved({ categoryId: "wifi" })), { kind: "scanned", scan }),
      ),
    ).toMatchObject({
      title: "Old",
      categoryId: "wifi",
      fields: [
        { value: "4111 1111 1111 1111", isSecret: true },
        { value: "08/29" },
        { value: "Visa" },
      ],
    });
  });
});

describe("what stops a save", () => {
  it("mentions blanks only once Save is tried", () => {
    const state = after(open(), {
      kind: "choose-form",
      category: WIFI,
      formId: null,
    });
    expect(problems(state)).toEqual({});
    expect(Object.values(problems(after(state, SAVE)))).toEqual([
      "Enter a title.",
      "Network name is required.",
    ]);
  });

  it("lets either of two fields with a required label fill it", () => {
    const record = saved({
      categoryId: WIFI.id,
      fields: [field("Network name", ""), field("network name", "Home")],
    });
    expect(problems(after(open(record), SAVE))).toEqual({});
  });

  it("asks for the address of a link that has only a label", () => {
    const state = after(
      open(saved()),
      { kind: "add-link", id: "blank" },
      { kind: "add-link", id: "a" },
      { kind: "change-link", id: "a", change: { label: "Portal" } },
    );
    expect(problems(state)).toEqual({});
    expect(problems(after(state, SAVE))).toEqual({
      "link:a": "Enter a web address",
    });
  });

  it("says how far over the limit the notes are, and cuts nothing", () => {
    const notes = "😀".repeat(2003);
    const state = after(open(), { kind: "set", details: { notes } });
    expect(problems(state)).toEqual({
      notes: "The limit is 2,000 characters. Remove 3.",
    });
    expect(resultOf(state).notes).toBe(notes);
  });

  it("completes a bare domain and refuses another scheme", () => {
    const linked = (url: string): EditorState =>
      after(
        open(),
        { kind: "add-link", id: "a" },
        { kind: "change-link", id: "a", change: { url } },
      );
    expect(resultOf(linked("example.com/pay")).links).toMatchObject([
      { url: "https://example.com/pay" },
    ]);
    expect(problems(linked("ftp://example.com"))).toEqual({
      "link:a": "Enter a web address",
    });
  });

  it("lets a fired reminder stay, but takes no new time in the past", () => {
    const fired = {
      id: "r",
      title: "Pay",
      fireAt: "2026-01-01T09:00",
      repeat: "none",
    } as const;
    const state = after(open(saved({ reminders: [fired] })), SAVE);
    const at = (fireAt: string): EditorState =>
      after(state, {
        kind: "set-reminders",
        reminders: [{ ...fired, fireAt }],
        now: NOW,
      });
    expect(problems(state)).toEqual({});
    expect(problems(at("2027-01-07T12:01"))).toEqual({});
    expect(problems(at("2027-01-07T12:00"))).toEqual({
      "reminder:r": "Choose a date and time in the future.",
    });
  });
});

describe("the one-time code", () => {
  const keyed = (state: EditorState, text: string | null): EditorState =>
    after(state, { kind: "set-otp-key", text });

  it("gives a typed key the chosen digits, and a URI its own", () => {
    const state = after(open(), { kind: "set", details: { otpDigits: 8 } });
    expect(resultOf(keyed(state, "jbsw y3dp ehpk 3pxp"))).toMatchObject({
      otpSecret: KEY,
      otpDigits: 8,
    });
    expect(
      resultOf(keyed(state, `otpauth://totp/a?secret=${KEY}&period=60`)),
    ).toMatchObject({ otpDigits: 6, otpPeriod: 60 });
    expect(problems(keyed(state, "189!"))).toEqual({
      otp: "Invalid setup key",
    });
  });

  it("keeps a stored algorithm for its own key only", () => {
    const state = open(saved({ otpSecret: KEY, otpAlgorithm: "SHA256" }));
    expect(resultOf(state).otpAlgorithm).toBe("SHA256");
    expect(resultOf(keyed(state, "GEZDGNBVGY3TQOJQ")).otpAlgorithm).toBe(
      "SHA1",
    );
    expect(resultOf(keyed(state, null)).otpSecret).toBeNull();
  });
});

describe("a draft", () => {
  const unfinished = after(typed(open(), "BVN", "22"), TITLE, {
    kind: "set-otp-key",
    text: "JBS1",
  });

  it("comes back as it was typed", () => {
    expect(draftOf(open(undefined, draftOf(unfinished)))).toEqual(
      draftOf(unfinished),
    );
  });

  it("is not opened in another record's editor", () => {
    expect(open(saved(), draftOf(unfinished)).record.title).toBe("Old");
    expect(open(undefined, draftOf(open(saved()))).record.title).toBe("");
  });
});
