import { Children, Fragment } from "react";

import { Divider } from "./Divider";

/** Draws a `Divider` between each two children. */
export function DividedList({ inset, children }) {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 && <Divider inset={inset} />}
      {row}
    </Fragment>
  ));
}
