import { useCallback, useState } from "react";
import { loadLoansOfPerson } from "../../actions/history";
import { Caption, Card, ListRow, Pill, Row, SmallButton, Text } from "../../components/Common";
import { useOlderRows } from "../../hooks/useOlderRows";
import { t } from "../../i18n";
import { pastLoansOf } from "../../queries/loans";
import { formatDateTime } from "../../utils/dates";
import { amountOf } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";

const PAGE = 20;
const MOST = 500;

/** A person's closed loans: the server's, and those that the device knows of. One with an unsettled report says so. */
export function HasHeld({ view, person, reports, onOpen }) {
  const [limit, setLimit] = useState(PAGE);
  const fromServer = useOlderRows(useCallback(() => loadLoansOfPerson(person.id, limit), [person.id, limit]));
  const loans = pastLoansOf(view, person.id, fromServer.data?.loans);
  const hasMore = limit < MOST && (loans.length > limit || !!fromServer.data?.next);
  const causesOf = ({ id }) => [...new Set(reports.filter(({ loanId }) => loanId === id).map(({ cause }) => cause))];
  return (
    <Card title={t("loans.people.hasHeld")}>
      {loans.slice(0, limit).map((loan) => (
        <ListRow
          key={loan.id}
          variant="bare"
          title={loan.item.nomenclature}
          subtitle={joinFacts(amountOf({ ...loan, quantity: loan.issued }), loan.jobRef)}
          onPress={() => onOpen(loan)}
        >
          <Caption>{[loan.since, loan.closedAt].filter(Boolean).map(formatDateTime).join(" – ")}</Caption>
          <Row wrap gap="xs">
            {causesOf(loan).map((cause) => (
              <Pill
                key={cause}
                tone="bad"
                label={t("leaving.reports.unsettled", { cause: t(`inventory.types.${cause}`) })}
              />
            ))}
          </Row>
        </ListRow>
      ))}
      {!loans.length && !fromServer.loading && <Text tone="quiet">{t("loans.people.heldNothing")}</Text>}
      {fromServer.isPartial && <Caption>{t("loans.people.partial")}</Caption>}
      {hasMore && <SmallButton label={t("ledger.more")} onPress={() => setLimit(limit * 5)} />}
    </Card>
  );
}
