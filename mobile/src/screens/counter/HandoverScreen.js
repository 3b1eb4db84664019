import { useCallback } from "react";
import { loadHandover } from "../../actions/handovers";
import { TransactionRow } from "../../components/Cards/TransactionRow";
import { Banner, Caption, Card, ErrorNotice, ListRow, Notice, Page, Spinner } from "../../components/Common";
import { Signature } from "../../components/Handovers/Signature";
import { useLoad } from "../../hooks/useLoad";
import { useIsOffline, useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { handoverWithId } from "../../queries/handovers";
import { formatDateTime } from "../../utils/dates";
import { describeHandover, describeRefusedLine, unsignedLines } from "../../utils/handovers";
import { joinFacts } from "../../utils/quantities";
import { PrintButton } from "./PrintButton";
import { handoverReceipt } from "./receipts";

function SignatureCard({ signature, lines }) {
  const unsigned = unsignedLines(lines, signature).map(({ nomenclature }) => nomenclature);
  const signed = t("counter.handover.signed", { ...signature, time: formatDateTime(signature.signedAt) });
  return (
    <Card title={t("counter.handover.signature")}>
      <Signature path={signature.path} label={signed} />
      <Caption>{signed}</Caption>
      {unsigned.length > 0 && (
        <Notice tone="caution" message={t("counter.handover.unsigned", { names: unsigned.join("; ") })} />
      )}
    </Card>
  );
}

function RefusedLine({ view, line, onOpen }) {
  const { name, state, message } = describeRefusedLine(view, line);
  const action = line.state === "open" && { label: t("queue.reviewsTitle"), onPress: onOpen };
  return <Notice tone="caution" title={joinFacts(state, name)} message={message} action={action} />;
}

/** One handover: its lines, those that were refused, and its signature. */
export function HandoverScreen({ navigation, route }) {
  const { handoverId } = route.params;
  const view = useView();
  const isOffline = useIsOffline();
  const server = useLoad(
    useCallback(async () => (isOffline ? null : loadHandover(handoverId)), [handoverId, isOffline]),
  );
  const handover = handoverWithId(view, handoverId, server.data);
  const { lines, refused, signature } = handover;
  const personIds = [...new Set(lines.map(({ personId }) => personId).filter(Boolean))];
  const footer = lines.length > 0 && (
    <PrintButton label={t("counter.handover.print")} documentOf={(facts) => handoverReceipt(handover, facts)} />
  );
  return (
    <Page title={t("counter.handover.title")} footer={footer}>
      {lines.length > 0 && <Banner slim {...describeHandover(lines)} />}
      {!lines.length &&
        !refused.length &&
        (server.loading ? <Spinner /> : <Notice message={t("counter.handover.none")} />)}
      {!isOffline && <ErrorNotice error={server.error} onRetry={server.retry} />}
      {refused.map((line) => (
        <RefusedLine key={line.id} {...{ view, line }} onOpen={() => navigation.navigate("Reviews")} />
      ))}
      {lines.map((line) => (
        <TransactionRow key={line.id} showItem icon={null} transaction={line} />
      ))}
      {signature && <SignatureCard {...{ signature, lines }} />}
      {personIds.length === 1 && (
        <ListRow
          icon="user"
          title={t("loans.allOf", { name: view.state.person(personIds[0])?.name ?? lines[0].toFrom })}
          onPress={() => navigation.navigate("Person", { personId: personIds[0] })}
        />
      )}
    </Page>
  );
}
