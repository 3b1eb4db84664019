import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useSettled } from "../../hooks/useSettled";
import { t } from "../../i18n";
import { lookUp } from "../../queries/lookup";
import { CATEGORY_ICONS } from "../../styles/icons";
import { describeStatus } from "../../utils/loans";
import { joinFacts } from "../../utils/quantities";
import { ListRow, Notice, Text } from "../Common";
import { RequestButton } from "../Requests/RequestButton";

const SERIALS_SHOWN = 20;

function SerialRow({ view, serial: { id, itemId, serialNumber, status, isFitted, holder } }) {
  const { navigate } = useNavigation();
  const item = view.item(itemId);
  const facts = [item.nomenclature, view.section(item.sectionId)?.name, describeStatus({ status, isFitted }), holder];
  return (
    <ListRow
      icon={CATEGORY_ICONS.serialized}
      title={t("inventory.serialNumbered", { serialNumber })}
      subtitle={joinFacts(...facts)}
      onPress={() => navigate("ItemDetail", { itemId, serialId: id })}
    />
  );
}

function PersonRow({ view, person: { id, name } }) {
  const { navigate } = useNavigation();
  const count = view.loans().filter(({ personId }) => personId === id).length;
  return (
    <ListRow
      icon="user"
      title={name}
      subtitle={t("catalog.lookup.loans", { count })}
      onPress={() => navigate("Person", { personId: id })}
    />
  );
}

/** What a search shows ahead of its items: the person or the serials that it names, and how the items match. */
export function AboveItems({ view, typed, near }) {
  const settled = useSettled(typed);
  const { reading, person, serials, items, bin } = useMemo(() => lookUp(view, settled), [view, settled]);
  const lacksSerial = !!reading.serial && !serials.length && items.length > 0;
  return (
    <>
      {person && <PersonRow view={view} person={person} />}
      {serials.slice(0, SERIALS_SHOWN).map((serial) => (
        <SerialRow key={serial.id} view={view} serial={serial} />
      ))}
      {lacksSerial && <Notice tone="caution" message={t("catalog.lookup.noSerial", reading)} />}
      {near && <Notice tone="caution" icon="search" message={t("inventory.near")} />}
      {near && <RequestButton compact wanted={{ description: typed }} />}
      {bin && <Text variant="heading">{t("catalog.lookup.inBin", bin)}</Text>}
    </>
  );
}
