import { Children, Fragment } from "react";

import { Card } from "./Card";
import { Divider } from "./Divider";

/** A card that separates its rows with dividers. */
export function ListCard({ children, ...props }) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
