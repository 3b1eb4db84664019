import { Caption, Notice } from "../../components/Common";
import { useIsOffline } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { refusedLoansTo } from "../../queries/leaving";
import { PrintButton } from "../counter/PrintButton";
import { clearanceSlip } from "./clearanceSlip";

/** For a person who holds nothing and owes no report. */
export function Clearance({ view, person }) {
  const isOffline = useIsOffline();
  const count = refusedLoansTo(view, person).length;
  return (
    <>
      {count > 0 && <Notice tone="caution" message={t("leaving.slip.refused", { name: person.name, count })} />}
      <PrintButton compact label={t("leaving.slip.print")} documentOf={(device) => clearanceSlip(person, device)} />
      {isOffline && <Caption>{t("leaving.slip.offline")}</Caption>}
    </>
  );
}
