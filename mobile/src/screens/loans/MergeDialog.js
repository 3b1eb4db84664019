import { withoutNumber } from "@benchstock/domain/changes/people.js";
import { useState } from "react";
import { submitChange } from "../../actions/queue";
import { Button, Dialog, ErrorNotice, Notice, Text } from "../../components/Common";
import { ShortList } from "../../components/Inventory/ShortList";
import { PickRow } from "../../components/Movement/PickRow";
import { useAction } from "../../hooks/useAction";
import { useClientId } from "../../hooks/useChangeForm";
import { t } from "../../i18n";
import { namesLike, textOfPerson } from "../../queries/people";

/** The others on the roster, those with a like name first. */
function candidatesFor(view, person) {
  const others = view.people().filter(({ id }) => id !== person.id);
  const alike = new Set(namesLike(withoutNumber(person.name), others, textOfPerson));
  return [...alike, ...others.filter((other) => !alike.has(other))];
}

export function MergeDialog({ view, person, onClose }) {
  const clientId = useClientId();
  const [into, setInto] = useState(null);
  const merge = useAction(async () => {
    await submitChange({ kind: "person.merge", clientId, personId: person.id, intoId: into.id });
    onClose();
  });
  const isPicked = ({ id }) => id === into?.id;
  const label = into ? t("loans.people.mergeInto", into) : t("loans.people.merge");
  const footer = (
    <>
      {!!person.userId && !!into?.userId && <Notice tone="caution" message={t("loans.people.twoAccounts")} />}
      <ErrorNotice error={merge.error} onRetry={merge.retry} />
      <Button variant="danger" disabled={!into} label={label} onPress={merge.run} />
    </>
  );
  return (
    <Dialog title={t("loans.people.merge")} onClose={onClose} footer={footer}>
      <Text>{t("loans.people.mergeHint", person)}</Text>
      <ShortList
        rows={candidatesFor(view, person)}
        searchLabel={t("loans.people.search")}
        textOf={textOfPerson}
        isPinned={isPicked}
      >
        {(other) => (
          <PickRow key={other.id} title={other.name} isPicked={isPicked(other)} onPress={() => setInto(other)} />
        )}
      </ShortList>
    </Dialog>
  );
}
