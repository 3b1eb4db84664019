import { Button, ErrorNotice, Fill, IconButton, Notice, Row } from "../../components/Common";
import { useOneTap } from "../../components/Loans/useOneTap";
import { t } from "../../i18n";
import { issueOne } from "../../queries/counter/issuing";
import { withoutMiss } from "../../queries/counter/list";
import { takeLoose } from "../../queries/counter/loose";
import { findOf } from "../../queries/toExplain";
import { useList } from "./useList";

/** The scans that added nothing. Each stays until it is dismissed, since a clerk may not be looking. */
export function Misses({ counter }) {
  const dismiss = (miss) => counter.update((list) => withoutMiss(list, miss));

  const save = useOneTap();

  /** A lost tool is found at once, since it is here whatever becomes of the list. To be issued, it then joins that. */
  function find(incidentId) {
    const report = counter.view().state.incident(incidentId);
    const target = { itemId: report.itemId, serialId: report.serialId ?? undefined };
    const add = () => counter.update((list, context) => issueOne(context, list, [target]));
    save.run(findOf(report), counter.mode === "issue" ? add : undefined);
  }

  function remedyOf({ reason, name, itemId, serialId, incidentId }) {
    if (incidentId)
      return counter.view().state.incident(incidentId) ? [t("loans.explain.found"), () => find(incidentId)] : [];
    if (reason === "anotherPerson") return [t("counter.giveTo", { name }), () => counter.set({ name })];
    const wanted = { noSerials: { itemId }, unknown: { description: name } }[reason];
    if (wanted && counter.mode === "issue") return [t("requests.ask"), () => navigation.navigate("Request", wanted)];
    const takeBack = () => counter.update((list, context) => takeLoose(context, list, { itemId, serialId }));
    return itemId && counter.view().item(itemId) ? [t("counter.takeAnyway"), takeBack] : [];
  }

  const rows = useList(counter, ({ misses }) => misses).map((miss) => {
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
  return (
    <>
      <ErrorNotice error={save.error} />
      {rows}
    </>
  );
}
