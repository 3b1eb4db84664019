import { RIGHT_FOR_TYPE } from "@benchstock/domain/changes/transaction.js";
import { isOverdue } from "@benchstock/domain/custody.js";
import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useColors } from "../../context/theme";
import { t } from "../../i18n";
import { MOVEMENT_SCREENS } from "../../utils/changes";
import { describeStatus } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { Card, ListRow, Pill, SmallButton, Stack } from "../Common";
import { KitPill } from "../Kits/KitPill";
import { OverduePill } from "../Loans/LoanRow";
import { PendingPill } from "./ItemPills";
import { ShortList } from "./ShortList";

const TONES = { on_hand: "good", issued: "accent", unserviceable: "bad", lost: "bad", turned_in: "quiet" };
const NEXT_MOVES = { on_hand: "issue", issued: "turn_in" };

export const serialFacts = ({ holder, jobRef, condition }) => joinFacts(holder, jobRef, condition);
export const serialText = (serial) => joinFacts(serial.serialNumber, serialFacts(serial));

const mayDo = ({ actor }, item, action) => !item.deletedAt && can(actor, action, item.sectionId);

function SerialRow({ view, item, serial }) {
  const { navigate } = useNavigation();
  const go = (screen) => () => navigate(screen, { itemId: item.id, serialId: serial.id });
  const type = NEXT_MOVES[serial.status];
  const label = t(type === "turn_in" ? "loans.turnIn" : "inventory.types.issue");
  return (
    <ListRow
      variant="bare"
      title={serial.serialNumber}
      subtitle={joinFacts(serialFacts(serial), serial.notes)}
      onPress={mayDo(view, item, "editSerials") ? go("SerialEditor") : undefined}
      trailing={
        <Stack gap="xs" style={{ alignItems: "flex-end", paddingRight: 8 }}>
          <Pill tone={TONES[serial.status]} label={describeStatus(serial)} />
          {isOverdue(view.state.loan(serial.issueId) ?? {}, view.now()) && <OverduePill />}
          <KitPill serial={serial} />
          <PendingPill row={serial} />
        </Stack>
      }
      action={
        type &&
        mayDo(view, item, RIGHT_FOR_TYPE[type]) && (
          <SmallButton
            label={label}
            fullLabel={joinFacts(label, serial.serialNumber)}
            onPress={go(MOVEMENT_SCREENS[type])}
          />
        )
      }
    />
  );
}

/** The serial that a scan or a search led here for. It goes at the top of the page, however many there are. */
export function LookedUpSerial(props) {
  const colors = useColors();
  return (
    <Card title={t("inventory.lookedUpSerial")} style={{ borderColor: colors.accent, borderWidth: 2 }}>
      <SerialRow {...props} />
    </Card>
  );
}

/** `without` is a serial that the page shows elsewhere. */
export function SerialList({ view, item, without }) {
  const { navigate } = useNavigation();
  const serials = view.serialsOf(item.id).filter(({ id }) => id !== without?.id);
  const add = mayDo(view, item, "editSerials") && (
    <SmallButton
      icon="plus"
      label={t("inventory.addSerial")}
      onPress={() => navigate("SerialEditor", { itemId: item.id })}
    />
  );
  if (!serials.length) return add;
  return (
    <Card title={t(without ? "inventory.otherSerials" : "inventory.serials")} aside={add}>
      <ShortList rows={serials} searchLabel={t("inventory.searchSerials")} textOf={serialText}>
        {(serial) => <SerialRow key={serial.id} {...{ view, item, serial }} />}
      </ShortList>
    </Card>
  );
}
