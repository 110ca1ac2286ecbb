import { useEffect, useState } from "react";

import type { Ports } from "../../ports/ports";
import { NoSpaceError } from "../../ports/storage";
import type { PdfDocument } from "../../ports/views";
import { fileTypeOf } from "../../rules/attachment";
import type { Attachment } from "../../rules/model";
import { useOpenVault, usePorts } from "../../session/context";
import type { SharedFile } from "../../session/share-file";
import type { OpenVault } from "../../vault/api";

export type OpenedAttachment =
  | { kind: "opening" | "damaged" | "no-space"; file?: undefined }
  | { kind: "password-protected"; file: SharedFile }
  | { kind: "image"; file: SharedFile; uri: string }
  | { kind: "pdf"; file: SharedFile; document: PdfDocument };

/** Decrypts a file for as long as it is on screen, and no longer. */
export function useOpenedAttachment(attachment: Attachment): OpenedAttachment {
  const vault = useOpenVault();
  const ports = usePorts();
  const [opened, setOpened] = useState<OpenedAttachment>({ kind: "opening" });

  useEffect(() => {
    const opening = open(vault, ports, attachment).catch(
      (error: unknown): OpenedAttachment => ({
        kind: error instanceof NoSpaceError ? "no-space" : "damaged",
      }),
    );
    void opening.then(setOpened);
    return () => {
      // A viewer's file that will not delete is swept at the next lock.
      void Promise.allSettled([opening.then(close)]);
    };
  }, [vault, ports, attachment]);

  return opened;
}

async function open(
  vault: OpenVault,
  ports: Ports,
  attachment: Attachment,
): Promise<OpenedAttachment> {
  const read = await vault.readAttachment(attachment);
  const type = read.ok && fileTypeOf(read.value);
  if (!read.ok || !type) return { kind: "damaged" };

  const { mimeType } = type;
  const file = { name: attachment.fileName, mimeType, bytes: read.value };
  if (type.kind === "image") {
    const uri = `data:${mimeType};base64,${ports.bytes.toBase64(file.bytes)}`;
    return { kind: "image", file, uri };
  }

  const pdf = await ports.pdf.open(file.bytes);
  if (pdf.ok) return { kind: "pdf", file, document: pdf.value };
  return pdf.reason === "damaged"
    ? { kind: "damaged" }
    : { kind: pdf.reason, file };
}

async function close(opened: OpenedAttachment): Promise<void> {
  if (opened.kind === "pdf") await opened.document.close();
}
