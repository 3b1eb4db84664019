import { themedStyles } from "../../context/theme";
import { Icon, ListRow } from "../Common";

/** One of a few large choices in a form. The chosen one is outlined, as a chosen chip is. */
export function PickRow({ isPicked, ...props }) {
  const styles = useStyles();
  return (
    <ListRow
      role="radio"
      aria-checked={isPicked}
      leading={<Icon name={isPicked ? "check-circle" : "circle"} />}
      chevron={false}
      style={isPicked && styles.picked}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({ picked: { backgroundColor: colors.tint, borderColor: colors.accent } }));
