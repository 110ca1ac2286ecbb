import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** Routes carry ids only, so navigation state never holds vault content. */
export type Routes = {
  Welcome: undefined;
  Setup: undefined;
  Restore: { from: "backup" | "safety-copy" };
  Unlock: undefined;
  Recovery: { cause: "forgot-pin" | "needs-phrase" };
  Damaged: undefined;

  Home: undefined;
  Codes: undefined;
  Reminders: undefined;
  Settings: undefined;

  Category: { categoryId: string };
  CategoryEditor: { categoryId?: string };
  Record: { recordId: string };
  RecordEditor: { recordId?: string; categoryId?: string };
  LargeField: { recordId: string; fieldIndex: number; isRevealed?: boolean };
  ShareDetails: { recordId: string };
  Attachment: { recordId: string; attachmentId: string };
  History: { recordId: string };

  ChangePin: undefined;
  Phrase: { purpose: "show" | "print" };
  Backup: undefined;
  CheckBackup: undefined;
  Import: undefined;
  Export: undefined;
  Bin: undefined;
  Paywall: undefined;
  DeleteVault: undefined;
};

export type Route = {
  [Name in keyof Routes]: { name: Name; params?: Routes[Name] };
}[keyof Routes];

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;
