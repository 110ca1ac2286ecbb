import { memo, type ReactNode } from "react";

import { formatStamp } from "../rules/dates";
import type { VaultRecord } from "../rules/model";
import { countOf } from "../rules/plural";
import { recordHint } from "../rules/record-hint";
import { expiryNote } from "../rules/renewal";
import { useCategory } from "../session/context";
import { useNow } from "../session/useNow";
import { useRouter } from "../session/useRouter";
import { Row } from "../ui/Row";
import { CategoryBadge } from "./CategoryBadge";

interface Props {
  record: VaultRecord;
  showsCategory?: boolean;
}

export const RecordRow = memo(function RecordRow({
  record,
  showsCategory,
}: Props): ReactNode {
  const router = useRouter();
  const category = useCategory(record.categoryId);
  const expiry = expiryNote(record, useNow("minute"));
  const attachments = record.attachments.length;
  const isFarOff = expiry?.urgency === "later";

  const details = [
    showsCategory && category?.name,
    record.owner || recordHint(record),
    !showsCategory && attachments > 0 && countOf(attachments, "attachment"),
  ].filter(Boolean);
  if (isFarOff) {
    details.push(details.length > 0 ? midSentence(expiry.text) : expiry.text);
  }
  return (
    <Row
      variant="page"
      leading={<CategoryBadge category={category} size={38} />}
      title={record.title}
      detail={details.join(" · ") || `Updated ${formatStamp(record.updatedAt)}`}
      value={isFarOff ? null : expiry?.text}
      valueTone={expiry?.urgency === "overdue" ? "danger" : "expiring"}
      onPress={() => router.navigate("Record", { recordId: record.id })}
    />
  );
});

function midSentence(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}
