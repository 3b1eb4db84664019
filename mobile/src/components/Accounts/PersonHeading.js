import { useIsCramped } from "../../hooks/useWindowKind";
import { Fill, Initial, Row, Text } from "../Common";

/** Whom a card is about. Under large text the name needs the initial's room. */
export function PersonHeading({ name, email }) {
  return (
    <Row>
      {!useIsCramped() && <Initial name={name} size={56} />}
      <Fill>
        <Text variant="heading">{name}</Text>
        <Text tone="quiet">{email}</Text>
      </Fill>
    </Row>
  );
}
