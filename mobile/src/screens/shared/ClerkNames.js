import { sortedBy } from "@benchstock/domain/order.js";
import { Caption, Fill, Initial, Pill, Row, Text, Touchable } from "../../components/Common";
import { cardSurface } from "../../components/Common/Card";
import { themedStyles } from "../../context/theme";
import { useIsCramped } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { nameOf } from "../../stores/session";
import { canUnlock } from "../../stores/sharedDevice";
import { space } from "../../styles/tokens";

export const inNameOrder = (clerks) =>
  sortedBy(
    clerks.map((clerk) => ({ ...clerk, name: nameOf(clerk.user) })),
    "name",
  );

/** Each clerk as a large button. Two of one name are told apart by their email. */
export function ClerkNames({ clerks, onChoose }) {
  const styles = useStyles();
  const isCramped = useIsCramped();
  const named = inNameOrder(clerks);
  return (
    <Row wrap style={styles.grid}>
      {named.map((clerk) => (
        <Touchable key={clerk.user.id} style={styles.clerk} onPress={() => onChoose(clerk)}>
          {!isCramped && <Initial name={clerk.name} />}
          <Fill style={styles.words}>
            <Text variant="heading" role={undefined}>
              {clerk.name}
            </Text>
            {named.some((other) => other !== clerk && other.name === clerk.name) && (
              <Caption>{clerk.user.email}</Caption>
            )}
            {!canUnlock(clerk) && <Pill tone="caution" label={t("shared.mustSignIn")} />}
          </Fill>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { alignItems: "stretch" },
  clerk: {
    ...cardSurface(colors),
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    flexDirection: "row",
    alignItems: "center",
    minHeight: 88,
    gap: space.md,
    padding: space.gutter,
  },
  words: { gap: space.xs },
}));
