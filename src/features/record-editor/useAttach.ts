import { useState } from "react";

import type { PickedFile, Pickers } from "../../ports/documents";
import { DONE, type Result } from "../../ports/result";
import { ATTACHMENT_MAX_BYTES, formatSize } from "../../rules/attachment";
import { useOpenVault, usePorts } from "../../session/context";
import { editFailureText } from "../../session/failure-text";
import { useLockNotice } from "../../session/useLockNotice";
import { useRouter } from "../../session/useRouter";
import { useToast } from "../../ui/useToast";
import type { EditFailure } from "../../vault/api";
import { useEditor } from "./editor-context";
import { type FileRefusal, readPicked } from "./read-picked";

export type Refusal =
  | FileRefusal
  | EditFailure
  | "permission-refused"
  | "unreadable";

export function refusalText(refusal: Refusal): string {
  switch (refusal) {
    case "file-too-large":
      return `That file is too large. The limit is ${formatSize(ATTACHMENT_MAX_BYTES)}.`;
    case "wrong-type":
      return "That kind of file cannot be attached. Choose a PDF, JPEG or PNG.";
    case "damaged":
    case "unreadable":
      return "File damaged or unreadable";
    case "permission-refused":
      return "Camera access is off. Allow it in settings to take a photo.";
    default:
      return editFailureText(refusal);
  }
}

interface Attaching {
  readonly attach: (source: keyof Pickers) => Promise<void>;
  /** Why the last file was not attached. */
  readonly refusal: Refusal | null;
}

export function useAttach(beforePicking: () => Promise<void>): Attaching {
  const { dispatch } = useEditor();
  const { pickers, pdf } = usePorts();
  const vault = useOpenVault();
  const router = useRouter();
  const toast = useToast();
  const noteIfLocked = useLockNotice();
  const [refusal, setRefusal] = useState<Refusal | null>(null);

  async function take(file: PickedFile): Promise<Result<void, Refusal>> {
    const read = await readPicked(file, pdf);
    if (!read.ok) return read;
    // An edit that was cancelled meanwhile must leave no file.
    if (!router.isFocused()) return DONE;
    const sealed = await vault.sealAttachment(file.name, read.value.bytes);
    if (!sealed.ok) return sealed;
    dispatch({ kind: "attach", attachment: sealed.value });
    if (read.value.needsPassword)
      toast("Attached. It is password-protected, so share it to open it.");
    return DONE;
  }

  async function attach(source: keyof Pickers): Promise<void> {
    setRefusal(null);
    // Android may end the app while a picker covers it.
    await beforePicking();
    const picked = await pickers[source]();
    dispatch({ kind: "attaching", isAttaching: true });
    const outcome = picked.ok ? await take(picked.value) : picked;
    dispatch({ kind: "attaching", isAttaching: false });
    if (picked.ok) noteIfLocked("the file was not attached");
    if (!outcome.ok && outcome.reason !== "cancelled")
      setRefusal(outcome.reason);
  }

  return { attach, refusal };
}
