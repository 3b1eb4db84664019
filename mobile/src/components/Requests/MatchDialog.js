import { fscOf, niinOf, numberOfItem } from "@benchstock/domain/stockNumber.js";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { submitChange } from "../../actions/queue";
import { useAction } from "../../hooks/useAction";
import { useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { searchItems } from "../../queries/lookup";
import { stockIn } from "../../queries/requests";
import { formatQuantity, joinFacts } from "../../utils/quantities";
import { Button, Dialog, ErrorNotice, ListRow, SearchField, Text } from "../Common";

const ITEMS_SHOWN = 5;

/** What a request says of its item, as the Item Editor's params. A description may hold a stock number. */
function knownOf({ item, description }) {
  if (item) {
    const { nomenclature, niin, fsc, partNumber, unitOfIssue, category } = item;
    return {
      nomenclature,
      unitOfIssue,
      category,
      ...(niin && { niin }),
      ...(fsc && { fsc }),
      ...(partNumber && { partNumber }),
    };
  }
  const words = description.split(/\s+/);
  const number = words.find(niinOf);
  const nomenclature = words.filter((word) => word !== number).join(" ");
  return { nomenclature, ...(number && { niin: niinOf(number), fsc: fscOf(number) ?? undefined }) };
}

/** A lead finds the item that a request means, or adds it. */
export function MatchDialog({ view, request, onClose }) {
  const { navigate } = useNavigation();
  const clientId = useClientId();
  const { id: requestId, sectionId } = request;
  const known = knownOf(request);
  const [query, setQuery] = useState(known.niin ?? known.nomenclature);
  const found = query.trim() ? searchItems(view, { query }).items : [];
  const isHere = (item) => item.sectionId === sectionId;
  const shown = [...found.filter(isHere), ...found.filter((item) => !isHere(item))].slice(0, ITEMS_SHOWN);
  const matching = useAction(async (item) => {
    await submitChange({ kind: "request.match", clientId, requestId, itemId: stockIn(view, item, sectionId).id });
    onClose();
  });

  function add() {
    onClose();
    navigate("ItemEditor", { ...known, sectionId, requestId });
  }

  const footer = (
    <>
      <ErrorNotice error={matching.error} onRetry={matching.retry} />
      <Button variant="secondary" icon="plus" label={t("requests.match.add")} onPress={add} />
    </>
  );
  return (
    <Dialog title={t("requests.match.title")} onClose={onClose} footer={footer}>
      <Text>{t("requests.askedAs", request)}</Text>
      <SearchField label={t("requests.match.search")} value={query} onChange={setQuery} maxLength={200} />
      {shown.map((item) => (
        <ListRow
          key={item.id}
          variant="tinted"
          title={item.nomenclature}
          subtitle={joinFacts(
            numberOfItem(item),
            view.section(item.sectionId)?.name,
            formatQuantity(item.quantity, item.unitOfIssue),
          )}
          onPress={() => matching.run(item)}
        />
      ))}
      {!shown.length && <Text tone="quiet">{t("requests.match.none")}</Text>}
    </Dialog>
  );
}
