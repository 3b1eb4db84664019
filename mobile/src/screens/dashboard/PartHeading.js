import { Fill, Row, Text } from "../../components/Common";
import { space } from "../../styles/tokens";

/** The title of one part of the Dashboard. Its children stand opposite. */
export const PartHeading = ({ title, children }) => (
  <Row wrap gap="sm" style={{ paddingLeft: space.xs }}>
    <Fill style={{ minWidth: 130 }}>
      <Text variant="heading">{title}</Text>
    </Fill>
    {children}
  </Row>
);
