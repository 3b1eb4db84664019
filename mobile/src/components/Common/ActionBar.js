import { memo } from "react";
import { Button } from "./Button";
import { Row } from "./Layout";

/** A page's `actions`, each `{ icon, label, onPress }`, the main one last. They never lie over the page's rows. */
export const ActionBar = memo(function ActionBar({ actions, style }) {
  return (
    <Row wrap gap="sm" style={style}>
      {actions.map((action, index) => (
        <Button
          key={action.label}
          compact
          variant={index === actions.length - 1 ? "primary" : "secondary"}
          grows
          {...action}
        />
      ))}
    </Row>
  );
});
