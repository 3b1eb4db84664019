import { RIGHT_FOR_TYPE } from "@benchstock/domain/changes/transaction.js";
import { can } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { MOVEMENT_SCREENS } from "../../utils/changes";
import { joinFacts } from "../../utils/quantities";
import { Button, Card, ListRow, Pill, Stack, Text } from "../Common";
import { PendingPill } from "./ItemPills";
import { ShortList } from "./ShortList";

const TONES = { on_hand: "good", issued: "accent", unserviceable: "bad", turned_in: "quiet" };
const NEXT_MOVES = { on_hand: "issue", issued: "turn_in" };

export const serialFacts = ({ holder, jobRef, condition }) => joinFacts(holder, jobRef, condition);
export const serialText = (serial) => joinFacts(serial.serialNumber, serialFacts(serial));

/** `pointedAtId` is the serial that a scan led here for. */
export function SerialList({ view, item, pointedAtId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const may = (action) => !item.deletedAt && can(view.actor, action, item.sectionId);
  const go = (screen, serialId) => () => navigation.navigate(screen, { itemId: item.id, serialId });
  const serials = view.serialsOf(item.id);

  function renderSerial(serial) {
    const type = NEXT_MOVES[serial.status];
    const label = type && joinFacts(t(`inventory.types.${type}`), serial.serialNumber);
    return (
      <ListRow
        key={serial.id}
        variant={serial.id === pointedAtId ? "card" : "bare"}
        title={serial.serialNumber}
        subtitle={joinFacts(serialFacts(serial), serial.notes)}
        onPress={may("editSerials") ? go("SerialEditor", serial.id) : undefined}
        trailing={
          <Stack gap="xs" style={{ alignItems: "flex-end", paddingRight: 8 }}>
            <Pill tone={TONES[serial.status]} label={t(`inventory.serialStatuses.${serial.status}`)} />
            <PendingPill row={serial} />
          </Stack>
        }
        action={
          type &&
          may(RIGHT_FOR_TYPE[type]) && (
            <Button
              compact
              variant="secondary"
              label={t(`inventory.types.${type}`)}
              fullLabel={label}
              onPress={go(MOVEMENT_SCREENS[type], serial.id)}
            />
          )
        }
      />
    );
  }

  const add = may("editSerials") && (
    <Button compact variant="secondary" icon="plus" label={t("inventory.addSerial")} onPress={go("SerialEditor")} />
  );
  return (
    <Card title={t("inventory.serials")} aside={add}>
      {!serials.length && <Text tone="quiet">{t("inventory.noSerials")}</Text>}
      <ShortList
        rows={serials}
        searchLabel={t("inventory.searchSerials")}
        textOf={serialText}
        isPinned={({ id }) => id === pointedAtId}
      >
        {renderSerial}
      </ShortList>
    </Card>
  );
}
