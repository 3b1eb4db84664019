import { personNameSchema, personWithId } from "@benchstock/domain/changes/people.js";
import { invalidField } from "@benchstock/domain/errors.js";
import { MAX_HANDOVER_LINES } from "@benchstock/domain/handovers.js";
import { idFrom } from "@benchstock/domain/ids.js";
import { useRef, useState } from "react";
import * as v from "valibot";
import { submitChanges } from "../../actions/queue";
import { Banner, Button, EmptyState, FormError, FormPage, Notice, Row, Text } from "../../components/Common";
import { MissingPage } from "../../components/Inventory/NotHere";
import { FormPerson } from "../../components/Loans/HandOverFields";
import { LoanToTick } from "../../components/Loans/LoanRow";
import { useChangeForm, useClientId } from "../../hooks/useChangeForm";
import { useFormValues } from "../../hooks/useSchemaForm";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { passableLoans, passOf } from "../../queries/leaving";
import { loansOfPerson } from "../../queries/loans";
import { doubtAbout, personFields } from "../../queries/people";
import { likelyWayBack } from "../../queries/toExplain";
import { previewChanges } from "../../sync/prepare";
import { withSignature } from "../counter/changes";
import { SignDialog } from "../counter/SignDialog";

const schema = v.object({ toFrom: personNameSchema, agreedName: v.string(), keptIds: v.array(v.string()) });

function LoanChoice({ view, person, loans, keptIds, onChange }) {
  const areAllTicked = loans.every(({ id }) => !keptIds.includes(id));
  return (
    <>
      <Text tone="quiet">{t("leaving.pass.hint", person)}</Text>
      {loans.map((loan) => (
        <LoanToTick key={loan.id} {...{ view, loan, keptIds, onChange }} />
      ))}
      {loans.length > 2 && (
        <Button
          compact
          variant="plain"
          label={t(areAllTicked ? "leaving.pass.none" : "leaving.pass.all")}
          onPress={() => onChange(areAllTicked ? loans.map(({ id }) => id) : [])}
        />
      )}
    </>
  );
}

function PassForm({ view, person, onSaved }) {
  const handoverId = useClientId();
  // A loan that is made while this is open has not been looked at, so it is left out.
  const [listedIds] = useState(() => new Set(passableLoans(view, person.id).map(({ id }) => id)));
  const passable = passableLoans(view, person.id);
  const loans = passable.filter(({ id }) => listedIds.has(id));
  const [maybeBackIds] = useState(() => loans.filter((loan) => likelyWayBack(view, loan)).map(({ id }) => id));
  const [signing, setSigning] = useState(null);
  const signed = useRef(null);
  const form = useChangeForm({
    schema,
    initialValues: { toFrom: "", agreedName: "", keptIds: maybeBackIds },
    save() {
      if (isInDoubt()) throw invalidField("toFrom", t("loans.people.answerFirst"));
      return submitChanges(signed.current ?? changesNow());
    },
    onSaved: () => onSaved(handoverId),
  });
  const { toFrom, agreedName, keptIds } = useFormValues(form);
  const isInDoubt = () => !!doubtAbout(view, personFields(view, toFrom), agreedName);
  const ticked = loans.filter(({ id }) => !keptIds.includes(id));
  const isTooMany = ticked.length > MAX_HANDOVER_LINES;
  const elsewhere = loansOfPerson(view, person.id).length - passable.length;

  function changesNow() {
    const fields = personFields(view, toFrom);
    return ticked.map((loan) => ({ ...passOf(loan, fields), clientId: idFrom(handoverId, loan.id), handoverId }));
  }

  function submit(withInk = null) {
    signed.current = withInk;
    return form.submit();
  }

  function openPad() {
    const changes = changesNow();
    // Nobody signs for what would be refused. The form then says why, and saves nothing.
    if (isInDoubt() || previewChanges(view, changes).some(({ refusal }) => refusal)) return submit();
    setSigning({ name: changes[0].toFrom, changes, failedBefore: form.failedAttempts });
  }

  const disabled = !ticked.length || isTooMany;
  const footer = loans.length > 0 && (
    <>
      {isTooMany && <Notice tone="caution" message={t("leaving.pass.tooMany", { count: MAX_HANDOVER_LINES })} />}
      <FormError form={form} />
      <Row gap="sm">
        <Button
          variant="secondary"
          icon="edit-3"
          label={t("counter.sign.open")}
          disabled={disabled}
          onPress={openPad}
        />
        <Button
          icon="check"
          label={t("leaving.pass.confirm", { count: ticked.length })}
          disabled={disabled}
          style={{ flex: 1 }}
          onPress={() => submit()}
        />
      </Row>
    </>
  );
  const confirmSigned = {
    run: (signature) => submit(withSignature(signing.changes, signature)),
    error: form.failedAttempts > signing?.failedBefore && form.failure?.error,
  };
  return (
    <FormPage form={form} title={t("leaving.pass.title")} footer={footer}>
      <Banner slim title={t("leaving.pass.from", person)} />
      {loans.length ? (
        <>
          <FormPerson enrolls form={form} view={view} label={t("leaving.pass.to")} />
          {maybeBackIds.length > 0 && <Notice tone="caution" message={t("leaving.pass.maybeBack")} />}
          <LoanChoice {...{ view, person, loans, keptIds }} onChange={(ids) => form.setValue("keptIds", ids)} />
        </>
      ) : (
        <EmptyState icon="check" message={t("leaving.pass.nothing", person)} />
      )}
      {elsewhere > 0 && <Notice message={t("leaving.pass.elsewhere", { count: elsewhere })} />}
      {signing && <SignDialog view={view} signing={signing} confirm={confirmSigned} onClose={() => setSigning(null)} />}
    </FormPage>
  );
}

/** Passes all or some of a person's loans to another person, as one handover. */
export function PassScreen({ navigation, route }) {
  const view = useView();
  const person = view.complete && personWithId(view.state, route.params.personId);
  if (!person) return <MissingPage title={t("leaving.pass.title")} view={view} />;
  return (
    <PassForm view={view} person={person} onSaved={(handoverId) => navigation.replace("Handover", { handoverId })} />
  );
}
