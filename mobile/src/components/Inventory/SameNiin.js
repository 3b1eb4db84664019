import { formatNiin, niinOf } from "@benchstock/domain/stockNumber.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { ConfirmDialog, ListRow, Notice, Stack, SubmitButton } from "../Common";

const ROWS_SHOWN = 3;

/** The section's other items with the form's NIIN, unless `item`, the one being edited, was already beside them. */
function useTwins(form, itemId, item) {
  const view = useView();
  const values = useFormValues(form);
  const niin = niinOf(values.niin);
  if (!niin || (item?.niin === niin && item.sectionId === values.sectionId)) return [];
  return view.findItems({ niin, sectionIds: [values.sectionId] }).filter(({ id }) => id !== itemId);
}

function TwinRows({ twins, onOpen }) {
  const { navigate } = useNavigation();
  return twins.slice(0, ROWS_SHOWN).map(({ id, nomenclature, quantity, unitOfIssue, location }) => (
    <ListRow
      key={id}
      title={nomenclature}
      subtitle={joinFacts(formatQuantity(quantity, unitOfIssue), location && t("inventory.binNamed", { location }))}
      onPress={() => {
        onOpen?.();
        navigate("ItemDetail", { itemId: id });
      }}
    />
  ));
}

export function SameNiinNotice({ form, itemId, item }) {
  const twins = useTwins(form, itemId, item);
  if (!twins.length) return null;
  return (
    <Stack gap="xs">
      <Notice tone="caution" message={t("inventory.sameNiin.notice")} />
      <TwinRows twins={twins} />
    </Stack>
  );
}

/** The editor's Save. It asks once before a section gets a second item with one NIIN. */
export function SaveItemButton({ form, itemId, item }) {
  const twins = useTwins(form, itemId, item);
  const [isAsking, setAsking] = useState(false);
  const [acceptedId, setAcceptedId] = useState(null);
  const [first] = twins;
  const close = () => setAsking(false);
  function saveAnyway() {
    setAcceptedId(first.id);
    close();
    return form.submit();
  }
  const mustAsk = !!first && first.id !== acceptedId;
  return (
    <>
      <SubmitButton
        form={form}
        icon="check"
        label={t("common.save")}
        onPress={mustAsk ? () => setAsking(true) : form.submit}
      />
      {isAsking && mustAsk && (
        <ConfirmDialog
          title={t("inventory.sameNiin.title")}
          message={t("inventory.sameNiin.message", { niin: formatNiin(first.niin) })}
          confirmLabel={t("inventory.sameNiin.confirm")}
          onConfirm={saveAnyway}
          onCancel={close}
        >
          <TwinRows twins={twins} onOpen={close} />
        </ConfirmDialog>
      )}
    </>
  );
}
