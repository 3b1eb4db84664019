import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { themedStyles } from "../../context/theme";
import { t } from "../../i18n";
import { space } from "../../styles/tokens";
import { formatDate } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { amountOfRequest, describeProgress, nameOfRequest } from "../../utils/requests";
import { ListRow, Pill, Row, rowSurface, Text } from "../Common";
import { PendingPill } from "../Inventory/ItemPills";

const PILLS = {
  waiting: { tone: "caution", icon: "clock" },
  ordered: { tone: "accent", icon: "truck" },
  in: { tone: "good", icon: "check" },
  declined: { tone: "bad", icon: "x" },
};

/** `isBare` is for a row in a card. `onItemPage` leaves the item out. `action` goes beside it, and children under it. */
export function RequestRow({ view, request, isBare, onItemPage, action, children }) {
  const { navigate } = useNavigation();
  const styles = useStyles();
  const { item, state, description, quantity, userId, userName, jobRef, sectionId, requestedAt } = request;
  const [name, amount] = [nameOfRequest(request), amountOfRequest(request, quantity)];
  const isOwn = userId === view.actor.userId;
  const progress = describeProgress(view, request);
  return (
    <View style={[styles.row, !isBare && styles.card]}>
      <ListRow
        variant="bare"
        title={onItemPage ? amount : joinFacts(name, amount)}
        subtitle={joinFacts(
          description !== name && t("requests.askedAs", { description }),
          !isOwn && userName,
          jobRef,
          !isOwn && view.sections().length > 1 && view.section(sectionId)?.name,
          formatDate(requestedAt),
        )}
        onPress={item && !onItemPage ? () => navigate("ItemDetail", { itemId: item.id }) : undefined}
        action={action}
      >
        <Row wrap gap="xs" style={styles.status}>
          <Pill {...PILLS[state]} label={t(`requests.states.${state}`)} />
          <PendingPill row={request} />
          {!!progress && (
            <Text variant="small" style={styles.progress}>
              {progress}
            </Text>
          )}
        </Row>
      </ListRow>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { gap: space.xs },
  card: {
    ...rowSurface(colors),
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  status: { paddingTop: space.xs },
  progress: { flexShrink: 1 },
}));
