import { Fragment, useState } from "react";
import { Caption, Card, ListRow, SmallButton } from "../../components/Common";
import { t } from "../../i18n";
import { describeDifference } from "../../utils/counts";
import { formatQuantity, joinFacts } from "../../utils/quantities";

const FIRST_ROWS = 20;
const MORE_ROWS = 200;

/** A card of lines or items. `describe(row)` gives each one's quiet line, and `outcome(row)` a louder one, and `action(row)` and `below(row)` any controls. */
export function LineList({ title, rows, describe, outcome, action, below, children }) {
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <Card title={title}>
      {rows.slice(0, shown).map((row) => (
        <Fragment key={row.id}>
          <ListRow
            variant="bare"
            isCompact
            title={joinFacts(row.nomenclature, row.shopName)}
            subtitle={joinFacts(row.location, row.partNumber, describe?.(row))}
            action={action?.(row)}
          >
            {!!outcome && <Caption tone="caution">{outcome(row)}</Caption>}
          </ListRow>
          {below?.(row)}
        </Fragment>
      ))}
      {rows.length > shown && (
        <SmallButton
          label={t("counts.showMore", { count: rows.length - shown })}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
      {children}
    </Card>
  );
}

export const Differences = ({ lines, resultOf, ...controls }) => (
  <LineList
    {...controls}
    title={t("counts.differences", { count: lines.length })}
    rows={lines}
    describe={({ counted, expected, unitOfIssue }) =>
      t("counts.against", { counted, expected: formatQuantity(expected, unitOfIssue) })
    }
    outcome={(line) => joinFacts(describeDifference(line), resultOf(line), line.isAddition && t("counts.addition"))}
  />
);
