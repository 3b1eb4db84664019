import { comparable } from "@benchstock/domain/text.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { likelyNames, namesLike, personFields } from "../../queries/people";
import { Chip, Dialog, Row, SearchField, Stack, Text, TextField } from "../Common";

const CHIPS_SHOWN = 4;
const ROSTER_SHOWN = 100;

function RosterDialog({ view, onPick, onClose }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const roster = view.people().flatMap(({ name, retiredAt }) => (retiredAt ? [] : [name]));
  const found = namesLike(query, roster);
  return (
    <Dialog title={t("loans.people.title")} onClose={onClose}>
      <SearchField label={t("loans.people.search")} value={query} onChange={setQuery} />
      <Row wrap gap="sm">
        {found.slice(0, ROSTER_SHOWN).map((name) => (
          <Chip key={name} label={name} onPress={() => onPick(name)} />
        ))}
      </Row>
      {found.length > ROSTER_SHOWN && (
        <Text variant="small" tone="quiet">
          {t("inventory.shownOf", { shown: ROSTER_SHOWN, total: found.length })}
        </Text>
      )}
    </Dialog>
  );
}

/**
 * A person's name: one tap for the likely ones, or typed. `personFields(view, value)` gives the change's `personId`
 * and `toFrom`. With `enrolls`, it says when the name will be new to the roster. `onPick()` follows a tap.
 */
export function PersonField({ view, enrolls, value, onChange, onPick, ...field }) {
  const { t } = useTranslation();
  // Read once, so that a pull cannot move a choice under someone's finger.
  const [names] = useState(() => likelyNames(view));
  const [isBrowsing, setBrowsing] = useState(false);
  const isChosen = (name) => comparable(name) === comparable(value);
  const offered = names.some(isChosen) ? names : namesLike(value, names);
  const { personId, toFrom } = personFields(view, value);
  const isNew = enrolls && !!toFrom && !personId;
  const hint = isNew ? t("loans.people.newName") : !isChosen(toFrom) && t("loans.people.knownAs", { name: toFrom });

  function pick(name) {
    setBrowsing(false);
    onChange(name);
    onPick?.();
  }

  return (
    <Stack gap="sm">
      <TextField autoCorrect={false} autoCapitalize="words" {...{ value, onChange, hint }} {...field} />
      <Row wrap gap="sm">
        {offered.slice(0, CHIPS_SHOWN).map((name) => (
          <Chip key={name} label={name === names[0] ? t("loans.people.me") : name} onPress={() => pick(name)} />
        ))}
        {view.people().length >= CHIPS_SHOWN && (
          <Chip icon="users" label={t("loans.people.title")} onPress={() => setBrowsing(true)} />
        )}
      </Row>
      {isBrowsing && <RosterDialog view={view} onPick={pick} onClose={() => setBrowsing(false)} />}
    </Stack>
  );
}
