import { AppText } from "./AppText";
import { Row } from "./Layout";

/** A name with its value, as on a receipt or a detail page. */
export function Fact({ label, value }: { label: string; value: string }) {
  return (
    <Row spread wrap gap="xs">
      <AppText color="quiet">{label}</AppText>
      <AppText variant="strong" selectable>
        {value}
      </AppText>
    </Row>
  );
}
