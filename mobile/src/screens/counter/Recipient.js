import { useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Icon, ListRow, Stack, useReveal } from "../../components/Common";
import { DueBackField } from "../../components/Loans/DueBackField";
import { PersonField } from "../../components/Loans/PersonField";
import { RecentText } from "../../components/Movement/RecentField";
import { useIsWide } from "../../hooks/useWindowKind";
import { lastTimeOf } from "../../queries/counter/lastTime";
import { likelyJobs, personFields } from "../../queries/people";
import { USUAL_DUE_CHOICE } from "../../utils/dueBack";
import { lendsAny } from "./changes";
import { LastTime } from "./LastTime";
import { useList } from "./useList";

const useLendsAny = (counter, view) => useList(counter, ({ lines }) => lendsAny(view, lines));

function Fields({ counter, view, isLending, agreedName, name, job }) {
  const { t } = useTranslation();
  const jobInput = useRef(null);
  const [jobs] = useState(() => likelyJobs(view));
  const isEmpty = useList(counter, ({ lines }) => !lines.length);
  const last = useMemo(() => lastTimeOf(view, name.value), [view, name.value]);

  /** The keyboard would cover what is offered, so it opens only for a person who has had no job. */
  function askForJob(picked) {
    // A closing dialog takes the focus back, so this waits for it.
    if (!job.value && !lastTimeOf(view, picked).jobRef) setTimeout(() => jobInput.current?.focus());
  }

  return (
    <>
      <PersonField
        compact
        hasRoom={isEmpty}
        view={view}
        enrolls={isLending}
        agreed={{ value: agreedName, onChange: (text) => counter.set({ agreedName: text }) }}
        label={t("inventory.movement.person.issue")}
        {...name}
        onPick={askForJob}
      />
      {isEmpty && last.issues.length > 0 && (
        <LastTime {...{ counter, view }} issues={last.issues} jobRef={job.value.trim() || last.jobRef} />
      )}
      <RecentText
        compact
        ref={jobInput}
        recent={last.jobRef ? [...new Set([last.jobRef, ...jobs])] : jobs}
        label={t("inventory.fields.jobRef")}
        placeholder={t("counter.jobHint")}
        autoCapitalize="characters"
        {...job}
      />
    </>
  );
}

/**
 * The person and the job. On a phone the list is its children: the fields follow it, and fold to one row above it
 * once they are filled and scanning goes on.
 */
export function Recipient({ counter, view, failed, children }) {
  const { t } = useTranslation();
  const [name, jobRef] = [useList(counter, (list) => list.name), useList(counter, (list) => list.jobRef)];
  const agreedName = useList(counter, (list) => list.agreedName);
  const isLending = useLendsAny(counter, view);
  const [editedAt, setEditedAt] = useState(null);
  const isBeingEdited = useList(counter, ({ lines, takes }) => !lines.length || takes === editedAt);
  const errorOf = (field, value) => failed?.typed[field] === value && failed.details?.[field];
  const isAnswered = agreedName !== failed?.list.agreedName;
  const errors = { name: !isAnswered && errorOf("toFrom", name), jobRef: errorOf("jobRef", jobRef) };
  const isSettled = !!name.trim() && (!isLending || !!jobRef.trim()) && !errors.name && !errors.jobRef;
  const isFolded = !useIsWide() && isSettled && !isBeingEdited;
  const [fields, reveal] = useReveal();
  const unfold = () => setEditedAt(counter.list().takes);

  function edit() {
    unfold();
    reveal();
  }

  function bind(field, value) {
    function onChange(text) {
      unfold();
      counter.set({ [field]: text });
    }
    return { ...counter.watch({ value, onChange }), error: errors[field] };
  }

  return (
    <>
      {isFolded && (
        <ListRow
          variant="tinted"
          icon="user"
          title={personFields(view, name).toFrom}
          subtitle={jobRef.trim() || t("counter.noJob")}
          trailing={<Icon name="edit-2" size={18} />}
          chevron={false}
          onPress={edit}
        />
      )}
      {children}
      {!isFolded && (
        <Stack ref={fields}>
          <Fields
            {...{ counter, view, isLending, agreedName }}
            name={bind("name", name)}
            job={bind("jobRef", jobRef)}
          />
        </Stack>
      )}
    </>
  );
}

export function DueBack({ counter, view }) {
  const value = useList(counter, ({ due }) => due ?? USUAL_DUE_CHOICE);
  return useLendsAny(counter, view) && <DueBackField value={value} onChange={(due) => counter.set({ due })} />;
}
