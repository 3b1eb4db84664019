import { useState } from "react";
import { submitChange } from "../../actions/queue";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { confirmByTouch } from "../../platform/haptics";
import { newId } from "../../platform/ids";
import { checkOf } from "../../queries/kits";
import { joinFacts } from "../../utils/quantities";
import { ErrorNotice, Row, SmallButton } from "../Common";
import { MarksDialog } from "./MarksDialog";

/** Checks a kit by itself: with one tap if it is as listed. */
export function CheckButtons({ view, serial, onChecked }) {
  // By id, since a long list hands its rows on to other serials.
  const [markingId, setMarkingId] = useState(null);
  async function save(marks) {
    await submitChange({ ...checkOf(view, serial, marks), clientId: newId() });
    onChecked?.();
  }
  const asListed = useAction(() => save({}).then(confirmByTouch));
  const labels = (key) => ({ label: t(key), fullLabel: joinFacts(t(key), serial.serialNumber) });
  return (
    <>
      <ErrorNotice error={asListed.error} onRetry={asListed.retry} />
      <Row wrap gap="sm">
        <SmallButton icon="check" {...labels("kits.check.asListed")} onPress={asListed.run} />
        <SmallButton {...labels("kits.check.marked")} onPress={() => setMarkingId(serial.id)} />
      </Row>
      {markingId === serial.id && (
        <MarksDialog {...{ view, serial, save }} confirmKey="kits.check.confirm" onClose={() => setMarkingId(null)} />
      )}
    </>
  );
}
