import { Card } from "./Card";
import { DividedList } from "./DividedList";

/** A card that separates its rows with dividers. */
export function ListCard({ children, ...props }) {
  return (
    <Card isPadded={false} {...props}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}
