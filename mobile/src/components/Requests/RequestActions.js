import { can, canSomewhere } from "@benchstock/domain/permissions.js";
import { stillWanted } from "@benchstock/domain/requests.js";
import { useNavigation } from "@react-navigation/native";
import { t } from "../../i18n";
import { isAnswered, sourcesFor } from "../../queries/requests";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { nameOfRequest } from "../../utils/requests";
import { Row, SmallButton, Text } from "../Common";
import { transferTargets } from "../Inventory/transferTargets";

const SOURCES_SHOWN = 2;

function ActionButton({ request, label, ...props }) {
  const fullLabel = joinFacts(label, nameOfRequest(request));
  return <SmallButton {...{ label, fullLabel }} {...props} />;
}

/** What its author can do with a request. `onAsk(question, request)` is that of useRequestDialogs. */
export function OwnAction({ view, request, onAsk, onSeen }) {
  if (request.userId !== view.actor.userId || !canSomewhere(view.actor, "request")) return null;
  return isAnswered(request) ? (
    <ActionButton request={request} label={t("requests.seen")} onPress={() => onSeen(request)} />
  ) : (
    <ActionButton request={request} label={t("requests.withdraw.action")} onPress={() => onAsk("withdraw", request)} />
  );
}

/** Where a request could be answered from, and the ways in which a lead of its section can answer it. */
export function LeadActions({ view, request, onAsk }) {
  const { navigate } = useNavigation();
  const { item, isStocked, sectionId, state } = request;
  const sources = sourcesFor(view, request).slice(0, SOURCES_SHOWN);
  const canBring = (source) => transferTargets(view, source).some(({ id }) => id === sectionId);
  const held = ({ quantity, unitOfIssue, sectionId: id }) => ({
    quantity: formatQuantity(quantity, unitOfIssue),
    name: view.section(id)?.name,
  });
  const bring = (source) =>
    navigate("Transfer", {
      itemId: source.id,
      toSectionId: sectionId,
      toItemId: isStocked ? item.id : undefined,
      quantity: Math.min(stillWanted(request), source.quantity),
    });
  const asking = (question, props) => (
    <ActionButton
      request={request}
      label={t(`requests.${question}.action`)}
      onPress={() => onAsk(question, request)}
      {...props}
    />
  );
  return (
    <>
      <Text variant="small">
        {joinFacts(
          isStocked ? t("reorder.onHand", held(item)) : t("requests.notStocked"),
          ...sources.map((source) => t("requests.heldIn", held(source))),
        )}
      </Text>
      {can(view.actor, "order", sectionId) && (
        <Row wrap gap="sm">
          {state === "waiting" && asking(isStocked ? "order" : "match")}
          {sources.filter(canBring).map((source) => (
            <ActionButton
              key={source.id}
              request={request}
              label={t("requests.bringFrom", held(source))}
              onPress={() => bring(source)}
            />
          ))}
          {asking("in", { variant: state === "waiting" ? "plain" : "secondary" })}
          {asking("declined", { variant: "dangerPlain" })}
        </Row>
      )}
    </>
  );
}
