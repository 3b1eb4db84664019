import { kindOf } from "@benchstock/domain/changes/index.js";
import { isLent } from "@benchstock/domain/items.js";
import { dueInOf } from "@benchstock/domain/orders.js";
import { can, canDismissReview } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { forgetRefusal, submitChange } from "../../actions/queue";
import { Button, Caption, Card, ErrorNotice, Fact, Notice, Row, SmallButton, Text } from "../../components/Common";
import { ReviewPhotos } from "../../components/Photos/ReviewPhotos";
import { useAction } from "../../hooks/useAction";
import { attemptOf, useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { previewChange } from "../../sync/prepare";
import { describeChange, MOVEMENT_SCREENS } from "../../utils/changes";
import { formatDateTime } from "../../utils/dates";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { wayToResend } from "./resend";

/** The unit, the serial and any kit that one of a review's attempts is about. */
export function aboutOf(view, { itemId }, change) {
  const { serialId } = view.state.loan(change.loanId) ?? view.state.incident(change.incidentId) ?? change;
  return {
    unitOfIssue: view.item(itemId)?.unitOfIssue,
    serialNumber: view.serial(serialId)?.serialNumber,
    kit: view.state.kit(itemId),
  };
}

/** What was typed, by whom, and why it was refused if it was. */
export function Attempt({ view, label, change, about, userName, message, tone = "bad" }) {
  return (
    <>
      <Fact label={joinFacts(label, userName, formatDateTime(change.occurredAt))}>
        {describeChange(change, about, (id) => view.section(id)?.name)}
      </Fact>
      {!!message && <Notice tone={tone} icon="alert-circle" title={t("queue.refusedBecause")} message={message} />}
    </>
  );
}

/** Parts that have left the shelf cannot be recorded while the record has fewer. A tool's form has its own ways on. */
function CountFirst({ view, review, item, clientId }) {
  const navigation = useNavigation();
  const { refusal } = previewChange(view, { ...attemptOf(review), clientId, replaces: review.id });
  if (refusal?.code !== "insufficient_stock") return null;
  if (!can(view.actor, "adjust", item.sectionId)) return <Notice message={t("queue.tooLow.askLead")} />;
  const count = () => navigation.navigate(MOVEMENT_SCREENS.adjust, { itemId: item.id });
  return <Notice message={t("queue.tooLow.count")} action={{ label: t("inventory.types.adjust"), onPress: count }} />;
}

/** Only the card that `isFirst` has a solid button. */
export function ReviewCard({ view, review, isFirst, onDismiss }) {
  const navigation = useNavigation();
  const clientId = useClientId();
  const item = view.item(review.itemId);
  const way = wayToResend(view, review);
  // The card shows what is due in now, so an order that is sent again is meant as well as that.
  const resend = useAction(() =>
    submitChange({ ...review.change, knownOrderIds: undefined, clientId, replaces: review.id }),
  );
  const dueIn = review.kind === "order.create" && item && dueInOf(view.state.ordersOf(item.id));
  const mayDismiss = canDismissReview(view.actor, review, kindOf(review));
  const main = { compact: true, grows: true, variant: isFirst ? "primary" : "secondary" };
  const stockNow = item && (item.deletedAt ? t("queue.itemDeleted") : formatQuantity(item.quantity, item.unitOfIssue));
  return (
    <Card title={review.nomenclature ?? item?.nomenclature ?? t("queue.unknownItem")}>
      <Attempt view={view} {...review} about={aboutOf(view, review, review.change)} />
      {review.lastAttempt && (
        <Attempt
          view={view}
          label={t("queue.resent")}
          {...review.lastAttempt}
          about={aboutOf(view, review, review.lastAttempt.change)}
        />
      )}
      {!!stockNow && <Fact label={t("queue.stockNow")}>{stockNow}</Fact>}
      {!!dueIn && <Fact label={t("queue.dueInNow")}>{formatQuantity(dueIn, item.unitOfIssue)}</Fact>}
      {!!review.itemId && !item && review.kind !== "item.create" && (
        <Text tone="quiet">{t("loans.reviews.itemRefused")}</Text>
      )}
      {way && review.change.type === "issue" && !isLent(item) && <CountFirst {...{ view, review, item, clientId }} />}
      <ReviewPhotos review={review} />
      <ErrorNotice error={resend.error} onRetry={resend.retry} />
      <Row wrap gap="sm">
        {way?.screen && (
          <Button {...main} label={t("queue.correct")} onPress={() => navigation.navigate(way.screen, way.params)} />
        )}
        {way && !way.screen && (
          <Button {...main} label={t(dueIn ? "queue.orderAsWell" : "queue.resend")} onPress={resend.run} />
        )}
        {mayDismiss && (
          <Button
            compact
            grows
            variant={way ? "plain" : "secondary"}
            label={t("queue.dismiss.action")}
            onPress={() => onDismiss(review)}
          />
        )}
      </Row>
      {!mayDismiss && <Caption>{t("queue.leadDismisses")}</Caption>}
    </Card>
  );
}

/** A refusal that the server keeps no review of, such as a second attempt to settle one. */
export function RefusedHereCard({ view, entry: { change, subjects, outcome } }) {
  const [item] = subjects;
  const clear = useAction(() => forgetRefusal(change.clientId));
  return (
    <Card title={item.nomenclature ?? t("queue.unknownItem")}>
      <Attempt view={view} change={change} about={item} message={outcome.message} />
      <ErrorNotice error={clear.error} onRetry={clear.retry} />
      <SmallButton label={t("common.clear")} onPress={clear.run} />
    </Card>
  );
}
