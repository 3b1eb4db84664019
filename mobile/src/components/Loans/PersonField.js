import { CODE_PATTERN } from "@benchstock/domain/labelCodes.js";
import { sortedBy } from "@benchstock/domain/order.js";
import { comparable } from "@benchstock/domain/text.js";
import { useEffect, useRef, useState } from "react";
import { t } from "../../i18n";
import { lookUp } from "../../queries/lookup";
import { doubtAbout, likelyNames, namesLike, personFields, rosterNameOf, textOfPerson } from "../../queries/people";
import { Caption, Chip, Dialog, IconButton, Row, SearchField, Stack, TextField } from "../Common";
import { NameQuestion } from "./NameQuestion";

const CHIPS_SHOWN = 4;
const CHIPS_WITH_ROOM = 12;
const ROSTER_SHOWN = 100;
const LABEL_CODE = new RegExp(CODE_PATTERN, "i");

function RosterDialog({ view, onPick, onClose }) {
  const [query, setQuery] = useState("");
  const roster = view.people().filter(({ retiredAt }) => !retiredAt);
  const found = namesLike(query, roster, textOfPerson).map(({ name }) => name);
  return (
    <Dialog title={t("loans.people.title")} onClose={onClose}>
      <SearchField label={t("loans.people.search")} value={query} onChange={setQuery} />
      <Row wrap gap="sm">
        {found.slice(0, ROSTER_SHOWN).map((name) => (
          <Chip key={name} label={name} onPress={() => onPick(name)} />
        ))}
      </Row>
      {found.length > ROSTER_SHOWN && (
        <Caption>{t("inventory.shownOf", { shown: ROSTER_SHOWN, total: found.length })}</Caption>
      )}
    </Dialog>
  );
}

/** Keeps a choice of "Me" the user's if a pull renames them, or gives their name to another member. */
function useFollowOwnName(ownName, value, onChange) {
  const before = useRef(ownName);
  useEffect(() => {
    if (ownName !== before.current && value === before.current) onChange(ownName);
    before.current = ownName;
  });
}

/** The likeliest names in the order of the alphabet, so that each keeps its place from one person to the next. */
function regularsOf([ownName, ...others]) {
  const regulars = others.slice(0, CHIPS_WITH_ROOM - 1).map((name) => ({ name }));
  return [ownName, ...sortedBy(regulars, "name").map(({ name }) => name)];
}

/**
 * A person's name: one tap for the likely ones, or typed. `personFields(view, value)` gives the change's `personId`
 * and `toFrom`. With `enrolls`, it says when the name will be new to the roster. `onPick(name)` follows a tap.
 * With `hasRoom`, more names are offered while it is empty.
 * A form that refuses a name for `doubtAbout` gives `agreed`, the `{value, onChange}` of the answer.
 */
export function PersonField({ view, enrolls, agreed, value, onChange, error, hasRoom, onPick, ...field }) {
  // Read once, so that a pull cannot move a choice under someone's finger.
  const [others] = useState(() => likelyNames(view).slice(1));
  const ownName = rosterNameOf(view, view.actor);
  const names = [ownName, ...others.filter((name) => name !== ownName)];
  useFollowOwnName(ownName, value, onChange);
  const [isBrowsing, setBrowsing] = useState(false);
  const isChosen = (name) => comparable(name) === comparable(value);
  const offered = names.some(isChosen) ? names : namesLike(value, names);
  const shown = hasRoom && !value ? regularsOf(names) : offered.slice(0, CHIPS_SHOWN);
  const fields = personFields(view, value);
  const { personId, toFrom } = fields;
  // A half-typed name is like many, so the question waits for Confirm.
  const doubt = error && enrolls && agreed && doubtAbout(view, fields, agreed.value);
  const isNew = enrolls && !!toFrom && !personId;
  const hint = isNew ? t("loans.people.newName") : !isChosen(toFrom) && t("loans.people.knownAs", { name: toFrom });

  function pick(name) {
    setBrowsing(false);
    onChange(name);
    onPick?.(name);
  }

  function agree(name) {
    agreed.onChange(name);
    pick(name);
  }

  /** A handheld scanner types a label's code and then Enter. A person's gives their name, and no code is a name. */
  function readLabel({ nativeEvent: { text } }) {
    const [code] = text.match(LABEL_CODE) ?? [];
    if (code) onChange(lookUp(view, code).person?.name ?? text.replace(code, ""));
  }

  const roster = view.people().length >= CHIPS_SHOWN && (
    <IconButton plain icon="users" label={t("loans.people.title")} onPress={() => setBrowsing(true)} />
  );
  return (
    <Stack gap="sm">
      <TextField
        autoCorrect={false}
        autoCapitalize="words"
        trailing={roster}
        onSubmitEditing={readLabel}
        {...{ value, onChange, hint, error }}
        {...field}
      />
      {doubt ? (
        <NameQuestion doubt={doubt} onAgree={agree} />
      ) : (
        <Row wrap gap="sm">
          {shown.map((name) => (
            <Chip key={name} label={name === ownName ? t("loans.people.me") : name} onPress={() => pick(name)} />
          ))}
        </Row>
      )}
      {isBrowsing && <RosterDialog view={view} onPick={pick} onClose={() => setBrowsing(false)} />}
    </Stack>
  );
}
