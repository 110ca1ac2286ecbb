import { Children, Fragment, isValidElement, type ReactNode } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** Rows in one card, with a rule between direct children. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter((row) => isValidElement(row));
  if (rows.length === 0) return null;
  return (
    <Card pad="none" gap="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider strong />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
