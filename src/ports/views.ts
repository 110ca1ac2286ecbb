import type { ComponentType } from "react";

import type { Result } from "./result";
import type { Permission } from "./system";

export interface CameraProps {
  readonly reads: "card" | "passport" | "qr";
  /** Each frame's lines from top to bottom, or a QR code's text alone. */
  readonly onRead: (lines: readonly string[]) => void;
  readonly onFailure: () => void;
}

export interface Camera {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Fills its parent and reads frames, in memory, while it is mounted. */
  readonly Preview: ComponentType<CameraProps>;
}

export interface PdfPageProps {
  /** Counts from 0. */
  readonly index: number;
  readonly width: number;
  readonly height: number;
}

export interface PdfDocument {
  /** Each page's width over its height. Never empty. */
  readonly pageRatios: readonly number[];
  readonly Page: ComponentType<PdfPageProps>;
  close(): Promise<void>;
}

export interface PdfReader {
  open(
    bytes: Uint8Array,
  ): Promise<Result<PdfDocument, "password-protected" | "damaged">>;
}

export interface DatePickerProps {
  readonly mode: "date" | "time";
  readonly label: string;
  /** `YYYY-MM-DD` or `HH:mm`, so that no time zone can shift it. */
  readonly value: string;
  readonly onPick: (value: string) => void;
  readonly onCancel: () => void;
}

/** The system's date or time picker, open for as long as it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
