import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon, ListRow, Stack } from "../../components/Common";
import { DueBackField } from "../../components/Loans/DueBackField";
import { PersonField } from "../../components/Loans/PersonField";
import { RecentText } from "../../components/Movement/RecentField";
import { useIsWide } from "../../hooks/useWindowKind";
import { likelyJobs, personFields } from "../../queries/people";
import { USUAL_DUE_CHOICE } from "../../utils/dueBack";
import { lendsAny } from "./changes";
import { useList } from "./useList";

const useLendsAny = (counter, view) => useList(counter, ({ lines }) => lendsAny(view, lines));

/** The person and the job. On a phone they fold to one line once scanning starts, which leaves the screen to the list. */
export function Recipient({ counter, view, failed }) {
  const { t } = useTranslation();
  const job = useRef(null);
  const [jobs] = useState(() => likelyJobs(view));
  const [name, jobRef] = [useList(counter, (list) => list.name), useList(counter, (list) => list.jobRef)];
  const agreedName = useList(counter, (list) => list.agreedName);
  const isLending = useLendsAny(counter, view);
  const [editedAt, setEditedAt] = useState(null);
  const isBeingEdited = useList(counter, ({ lines, takes }) => !lines.length || takes === editedAt);
  const errorOf = (field, value) => failed?.typed[field] === value && failed.details?.[field];
  const isAnswered = agreedName !== failed?.list.agreedName;
  const errors = { name: !isAnswered && errorOf("toFrom", name), jobRef: errorOf("jobRef", jobRef) };
  const isSettled = !!name.trim() && (!isLending || !!jobRef.trim()) && !errors.name && !errors.jobRef;
  const unfold = () => setEditedAt(counter.list().takes);

  if (!useIsWide() && isSettled && !isBeingEdited) {
    return (
      <ListRow
        variant="tinted"
        icon="user"
        title={personFields(view, name).toFrom}
        subtitle={jobRef.trim() || t("counter.noJob")}
        trailing={<Icon name="edit-2" size={18} />}
        chevron={false}
        onPress={unfold}
      />
    );
  }

  function bind(field, value) {
    function onChange(text) {
      unfold();
      counter.set({ [field]: text });
    }
    return { ...counter.watch({ value, onChange }), error: errors[field] };
  }

  return (
    <Stack>
      <PersonField
        compact
        view={view}
        enrolls={isLending}
        agreed={{ value: agreedName, onChange: (text) => counter.set({ agreedName: text }) }}
        label={t("inventory.movement.person.issue")}
        {...bind("name", name)}
        // A closing dialog takes the focus back, so this waits for it.
        onPick={() => jobRef || setTimeout(() => job.current?.focus())}
      />
      <RecentText
        compact
        ref={job}
        recent={jobs}
        label={t("inventory.fields.jobRef")}
        placeholder={t("counter.jobHint")}
        autoCapitalize="characters"
        {...bind("jobRef", jobRef)}
      />
    </Stack>
  );
}

export function DueBack({ counter, view }) {
  const value = useList(counter, ({ due }) => due ?? USUAL_DUE_CHOICE);
  return useLendsAny(counter, view) && <DueBackField value={value} onChange={(due) => counter.set({ due })} />;
}
