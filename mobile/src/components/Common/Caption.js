import { Text } from "./Text";

/** A remark in small type, which is quiet unless it is given a `tone`. */
export const Caption = (props) => <Text variant="small" tone="quiet" {...props} />;
