import { ROLES } from "@benchstock/domain/organizations.js";
import { useState } from "react";
import { updateMember } from "../../actions/admin";
import { LeaveButton } from "../../components/Accounts/LeaveButton";
import { PersonHeading } from "../../components/Accounts/PersonHeading";
import {
  Card,
  Chip,
  ConfirmButton,
  Field,
  FormChips,
  Page,
  Row,
  SubmitButton,
  useBoundField,
} from "../../components/Common";
import { HeldByMember } from "../../components/Loans/HeldByMember";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues, useSchemaForm } from "../../hooks/useSchemaForm";
import { t } from "../../i18n";
import { isActive, useMembership } from "../../stores/session";
import { rightsSchema, worksInSections } from "./rights";

function SectionChips({ form, sections }) {
  const { value, onChange, error } = useBoundField(form, "sectionIds");
  const toggle = (id) => onChange(value.includes(id) ? value.filter((other) => other !== id) : [...value, id]);
  return (
    <Field label={t("admin.sections.title")} hint={t("admin.member.sectionsHint")} error={error}>
      <Row wrap gap="sm">
        {sections.map(({ id, name }) => (
          <Chip key={id} label={name} selected={value.includes(id)} onPress={() => toggle(id)} />
        ))}
      </Row>
    </Field>
  );
}

const EndButton = ({ member, onConfirm }) => (
  <ConfirmButton
    danger
    words={isActive(member) ? "admin.remove" : "admin.reject"}
    values={{ name: member.displayName }}
    variant="dangerPlain"
    icon="user-x"
    onConfirm={onConfirm}
  >
    {(close) => isActive(member) && <HeldByMember member={member} onClose={close} />}
  </ConfirmButton>
);

function usualRights(member, sections) {
  const onlySection = sections.length === 1 ? [sections[0].id] : [];
  return isActive(member)
    ? { role: member.role, sectionIds: member.sectionIds }
    : { role: "maintainer", sectionIds: onlySection };
}

/** Approves or rejects a request, or changes or removes a member. */
export function MemberForm({ member, sections, reload, children }) {
  const goBack = useGoBack();
  const own = useMembership();
  const [defaultValues] = useState(() => usualRights(member, sections));
  const isRequest = !isActive(member);

  async function save(edits) {
    try {
      await updateMember(member, edits);
    } catch (error) {
      if (error.code === "out_of_date") await reload();
      throw error;
    }
    goBack();
  }

  const form = useSchemaForm({
    schema: rightsSchema,
    defaultValues,
    onSubmit: ({ role, sectionIds }) => {
      const live = sectionIds.filter((id) => sections.some((section) => section.id === id));
      return save({ role, sectionIds: live, ...(isRequest && { status: "active" }) });
    },
  });
  const { role } = useFormValues(form);
  const footer = <SubmitButton form={form} label={t(isRequest ? "admin.member.approve" : "common.save")} />;
  return (
    <Page title={t(isRequest ? "admin.member.request" : "admin.member.title")} footer={footer}>
      {children}
      <Card>
        <PersonHeading name={member.displayName} email={member.email} />
        <FormChips
          form={form}
          name="role"
          label={t("admin.member.role")}
          hint={t(`admin.roles.${role}`)}
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        />
        {worksInSections(role) && <SectionChips form={form} sections={sections} />}
      </Card>
      {own.id === member.id ? (
        <LeaveButton membership={own} />
      ) : (
        <EndButton member={member} onConfirm={() => save({ status: "removed" })} />
      )}
    </Page>
  );
}
