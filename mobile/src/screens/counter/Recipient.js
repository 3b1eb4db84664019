import { useMemo, useRef, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { ListRow, Stack, useReveal } from "../../components/Common";
import { DueBackField } from "../../components/Loans/DueBackField";
import { PersonField } from "../../components/Loans/PersonField";
import { RecentText } from "../../components/Movement/RecentField";
import { EquipmentField } from "../../components/Parts/EquipmentField";
import { useIsWide } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { lastTimeOf } from "../../queries/counter/lastTime";
import { isShop, likelyJobs, personFields } from "../../queries/people";
import { joinFacts } from "../../utils/quantities";
import { needsOf, termsOfList } from "./changes";
import { LastTime } from "./LastTime";
import { useList } from "./useList";

const useNeeds = (counter, view) =>
  useList(
    counter,
    useShallow((list) => needsOf(view, list)),
  );

function Fields({ counter, view, needs, agreedName, name, job, equipment }) {
  const jobInput = useRef(null);
  const [jobs] = useState(() => likelyJobs(view));
  const isEmpty = useList(counter, ({ lines }) => !lines.length);
  const last = useMemo(() => lastTimeOf(view, name.value), [view, name.value]);

  /** The keyboard would cover what is offered, so it opens only for a person who has had no job. */
  function askForJob(picked) {
    // A closing dialog takes the focus back, so this waits for it.
    if (!job.value && !isShop(view, picked) && !lastTimeOf(view, picked).jobRef)
      setTimeout(() => jobInput.current?.focus());
  }

  return (
    <>
      <PersonField
        compact
        hasRoom={isEmpty}
        view={view}
        enrolls={needs.enrolls}
        agreed={{ value: agreedName, onChange: (text) => counter.set({ agreedName: text }) }}
        label={t(`inventory.movement.person.${counter.mode === "issue" ? "issue" : "turn_in"}`)}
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
      <EquipmentField compact view={view} isNeeded={needs.equipment} {...equipment} />
    </>
  );
}

/**
 * The person, the job and the equipment. On a phone the list is its children: the fields follow it, and fold to one row above it
 * once they are filled and scanning goes on.
 */
export function Recipient({ counter, view, failed, children }) {
  const [name, jobRef] = [useList(counter, (list) => list.name), useList(counter, (list) => list.jobRef)];
  const agreedName = useList(counter, (list) => list.agreedName);
  const typedEquipment = useList(counter, (list) => list.equipment);
  const equipment = useList(counter, (list) => termsOfList(view, list).equipment);
  const needs = useNeeds(counter, view);
  const [editedAt, setEditedAt] = useState(null);
  const isBeingEdited = useList(counter, ({ lines, takes }) => !lines.length || takes === editedAt);
  const errorOf = (field, value) => failed?.typed[field] === value && failed.details?.[field];
  const isAnswered = agreedName !== failed?.list.agreedName;
  const errors = {
    name: !isAnswered && errorOf("toFrom", name),
    jobRef: errorOf("jobRef", jobRef),
    equipment: failed?.typed.jobRef === jobRef && errorOf("equipment", typedEquipment),
  };
  const isFilled = !!name.trim() && (!needs.job || !!jobRef.trim()) && (!needs.equipment || !!equipment.trim());
  const isSettled = isFilled && !Object.values(errors).some(Boolean);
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
          subtitle={joinFacts(jobRef.trim() || t("counter.noJob"), equipment.trim())}
          onPress={edit}
        />
      )}
      {children}
      {!isFolded && (
        <Stack ref={fields}>
          <Fields
            {...{ counter, view, needs, agreedName }}
            name={bind("name", name)}
            job={bind("jobRef", jobRef)}
            equipment={bind("equipment", equipment)}
          />
        </Stack>
      )}
    </>
  );
}

/** A loan names its own person and job, so a return asks only for what comes back with none. */
export function Bringer(parts) {
  return useList(parts.counter, ({ lines }) => lines.some(({ isLoose }) => isLoose)) && <Recipient {...parts} />;
}

export function DueBack({ counter, view }) {
  const value = useList(counter, (list) => termsOfList(view, list).due);
  return useNeeds(counter, view).lends && <DueBackField value={value} onChange={(due) => counter.set({ due })} />;
}
