import { isOverdue } from "@benchstock/domain/custody.js";
import { useSnapshot } from "../../hooks/useSnapshot";
import { describeAway, describeShare } from "../../utils/loans";
import { Caption, Row } from "../Common";
import { OverduePill } from "./LoanRow";

function Whereabouts({ item, share }) {
  const away = useSnapshot(({ view }) => describeAway(item, view.state.loansOn(item.id)));
  const isLate = useSnapshot(({ view }) => view.state.loansOn(item.id).some((loan) => isOverdue(loan, view.now())));
  return (
    <Row wrap gap="xs">
      <Caption tone="accent" style={{ flexShrink: 1 }}>
        {[share, away].filter(Boolean).join(", ")}
      </Caption>
      {isLate && <OverduePill />}
    </Row>
  );
}

/** "1 of 3 in, out to SGT Example". Nothing for an item that is all on the shelf. */
export function WhoHasIt({ item }) {
  const share = describeShare(item);
  return share && <Whereabouts item={item} share={share} />;
}
