import { Icon, ListRow } from "../Common";

/** One of a few large choices in a form. */
export const PickRow = ({ isPicked, ...props }) => (
  <ListRow
    role="radio"
    aria-checked={isPicked}
    variant={isPicked ? "tinted" : "card"}
    leading={<Icon name={isPicked ? "check-circle" : "circle"} />}
    chevron={false}
    {...props}
  />
);
