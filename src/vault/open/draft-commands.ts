import { DONE, fail, type Result, succeed } from "../../ports/result";
import { ATTACHMENT_MAX_BYTES, fileTypeOf } from "../../rules/attachment";
import { newId } from "../../rules/id";
import type { Attachment } from "../../rules/model";
import type { Draft, OpenVault, WriteFailure } from "../api";
import { writeAttachmentFile } from "../storage/attachments";
import { draftRow, endedDraftRow } from "../storage/desk";
import { draftSlot } from "../storage/layout";
import { commitRows } from "../storage/rows";
import { isoAt } from "../time";
import { isReadOnly } from "./edit-commands";
import { clearDesk, command, type Unlocked } from "./unlocked";

type DraftCommands = Pick<
  OpenVault,
  "readDraft" | "keepDraft" | "discardDraft" | "sealAttachment"
>;

/** A draft in the queue, which a later keystroke may still replace. */
interface WaitingDraft {
  draft: Draft;
  readonly written: Promise<Result<void, WriteFailure>>;
  readonly place: number;
}

export function draftCommands(open: Unlocked): DraftCommands {
  const { vault } = open;
  const draftKey = draftSlot(vault.id).key;
  let waiting: WaitingDraft | null = null;

  function enqueue(draft: Draft): WaitingDraft {
    const queued: WaitingDraft = {
      draft,
      written: command(open, async () => {
        if (waiting === queued) waiting = null;
        await commitRows(
          vault.ports.rows,
          await draftRow(vault, queued.draft),
          draftKey,
        );
        open.desk = { ...open.desk, draft: queued.draft };
        return DONE;
      }),
      place: open.commandsGiven,
    };
    return queued;
  }

  return {
    readDraft: () => (open.isLocking ? null : open.desk.draft),

    keepDraft(draft) {
      // Only the last command in the queue can be replaced without reordering.
      if (waiting?.place === open.commandsGiven && !open.isLocking)
        waiting.draft = draft;
      else waiting = enqueue(draft);
      return waiting.written;
    },

    discardDraft: () =>
      command(open, async () => {
        if (open.desk.draft)
          await commitRows(vault.ports.rows, endedDraftRow(vault), draftKey);
        await clearDesk(open);
        return DONE;
      }),

    sealAttachment: (fileName, bytes) =>
      command(open, () => sealAttachment(open, fileName, bytes)),
  };
}

async function sealAttachment(
  open: Unlocked,
  fileName: string,
  body: Uint8Array,
): Promise<Result<Attachment, "read-only" | "too-large" | "wrong-type">> {
  if (isReadOnly(open)) return fail("read-only");
  if (body.length > ATTACHMENT_MAX_BYTES) return fail("too-large");
  const type = fileTypeOf(body);
  if (!type) return fail("wrong-type");

  const { bytes, clock } = open.vault.ports;
  const encPath = await writeAttachmentFile(open.vault, body);
  open.desk = { ...open.desk, newFiles: [...open.desk.newFiles, encPath] };
  return succeed({
    id: newId((length) => bytes.random(length)),
    kind: type.kind,
    fileName,
    sizeBytes: body.length,
    encPath,
    createdAt: isoAt(clock.now()),
  });
}
