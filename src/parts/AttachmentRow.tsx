import type { ReactNode } from "react";

import { formatSize } from "../rules/attachment";
import type { Attachment } from "../rules/model";
import { Row } from "../ui/Row";
import type { RowFrameProps } from "../ui/RowFrame";

const KINDS = {
  pdf: { icon: "document-text", name: "PDF" },
  image: { icon: "image", name: "Photo" },
} as const;

interface Props extends Pick<RowFrameProps, "onPress" | "trailing"> {
  attachment: Attachment;
}

export function AttachmentRow({ attachment, ...row }: Props): ReactNode {
  const { icon, name } = KINDS[attachment.kind];
  const detail = `${name} · ${formatSize(attachment.sizeBytes)}`;
  return (
    <Row {...row} icon={icon} title={attachment.fileName} detail={detail} />
  );
}
