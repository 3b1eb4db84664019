import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Button, Fill, IconButton, Notice, Row } from "../../components/Common";
import { withoutMiss } from "../../queries/counter/list";
import { useList } from "./useList";

/** The scans that added nothing. Each stays until it is dismissed, since a clerk may not be looking. */
export function Misses({ counter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dismiss = (miss) => counter.update((list) => withoutMiss(list, miss));

  function remedyOf({ reason, name, itemId, serialId }) {
    if (reason === "anotherPerson") return [t("counter.giveTo", { name }), () => counter.set({ name })];
    const openForm = () => navigation.navigate("TurnIn", { itemId, ...(serialId && { serialId }) });
    return itemId ? [t("counter.openTurnIn"), openForm] : [];
  }

  return useList(counter, ({ misses }) => misses).map((miss) => {
    const [label, remedy] = remedyOf(miss);
    const message = t(`counter.misses.${miss.reason}`, miss);
    function take() {
      dismiss(miss);
      remedy();
    }
    return (
      <Row key={message} gap="xs">
        <Fill>
          <Notice tone="bad" message={message}>
            {remedy && <Button compact variant="plain" label={label} onPress={take} />}
          </Notice>
        </Fill>
        <IconButton plain icon="x" label={t("counter.dismiss")} onPress={() => dismiss(miss)} />
      </Row>
    );
  });
}
