import { t } from "../../i18n";
import { Notice, SmallButton, Stack } from "../Common";

const PEOPLE_OFFERED = 4;

/** Asks about a `doubt` from `doubtAbout`. `onAgree(name)` takes a name as meant: the typed one, or one on the roster. */
export function NameQuestion({ doubt, onAgree }) {
  const { hasLeft, alike } = doubt;
  const question = t(hasLeft ? "loans.people.askLeft" : "loans.people.askAlike", {
    name: doubt.name,
    other: alike[0]?.name,
    count: alike.length,
  });
  const answer = (words, name) => (
    <SmallButton
      key={name}

      label={t(`loans.people.answers.${words}`, { name })}
      onPress={() => onAgree(name)}
    />
  );
  return (
    <Stack gap="sm">
      <Notice tone="caution" message={question} />
      {alike.slice(0, PEOPLE_OFFERED).map(({ name, retiredAt }) => answer(retiredAt ? "back" : "same", name))}
      {answer(hasLeft ? "back" : "new", doubt.name)}
    </Stack>
  );
}
