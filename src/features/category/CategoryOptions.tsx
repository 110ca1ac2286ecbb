import { type ReactNode, useState } from "react";

import type { Category } from "../../rules/model";
import { useEditGuard } from "../../session/useAccess";
import { useRouter } from "../../session/useRouter";
import { IconButton } from "../../ui/IconButton";
import { OptionSheet } from "../../ui/OptionSheet";
import { DeleteCategory } from "./DeleteCategory";

export function CategoryOptions({
  category,
}: {
  category: Category;
}): ReactNode {
  const router = useRouter();
  const guard = useEditGuard();
  const [open, setOpen] = useState<"menu" | "delete" | null>(null);
  const close = (): void => setOpen(null);
  const edit = (): void =>
    guard(() => router.navigate("CategoryEditor", { categoryId: category.id }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="Category options"
        onPress={() => setOpen("menu")}
      />
      <OptionSheet
        visible={open === "menu"}
        title={category.name}
        onDismiss={close}
        options={[
          { icon: "options", label: "Edit category", onPress: edit },
          { icon: "create", label: "Rename category", onPress: edit },
          {
            icon: "trash",
            label: "Delete category",
            destructive: true,
            onPress: () => guard(() => setOpen("delete")),
          },
        ]}
      />
      {open === "delete" && (
        <DeleteCategory category={category} onDismiss={close} />
      )}
    </>
  );
}
