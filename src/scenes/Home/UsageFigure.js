import { Text } from "~/components/Text";
import { formatBytesToParts } from "~/lib/formatBytes";

/** A byte count as a large amount with a smaller unit. */
export function UsageFigure({ byteCount, color = "onSurface" }) {
  const { amount, unit } = formatBytesToParts(byteCount);

  return (
    <Text variant="figure" color={color}>
      {amount}{" "}
      <Text variant="figureUnit" color={color}>
        {unit}
      </Text>
    </Text>
  );
}
