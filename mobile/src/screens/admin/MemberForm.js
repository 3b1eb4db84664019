import { ROLES } from "@benchstock/domain/organizations.js";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { updateMember } from "../../actions/admin";
import {
  Button,
  Card,
  Chip,
  ConfirmDialog,
  Field,
  Fill,
  FormChips,
  Initial,
  Page,
  Row,
  SubmitButton,
  Text,
  useBoundField,
} from "../../components/Common";
import { useGoBack } from "../../hooks/useGoBack";
import { useFormValues, useSchemaForm } from "../../hooks/useSchemaForm";
import { isActive, useSession } from "../../stores/session";
import { rightsSchema, worksInSections } from "./rights";

function SectionChips({ form, sections }) {
  const { t } = useTranslation();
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

function usualRights(member, sections) {
  const onlySection = sections.length === 1 ? [sections[0].id] : [];
  return isActive(member)
    ? { role: member.role, sectionIds: member.sectionIds }
    : { role: "maintainer", sectionIds: onlySection };
}

/** Approves or rejects a request, or changes or removes a member. */
export function MemberForm({ member, sections, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const isSelf = useSession((session) => session.user?.id === member.userId);
  const [asking, setAsking] = useState(false);
  const [defaultValues] = useState(() => usualRights(member, sections));
  const isRequest = !isActive(member);

  async function save(edits) {
    await updateMember(member, edits);
    // Someone who has left their organization has no screen to go back to.
    if (useSession.getState().orgId === member.orgId) goBack();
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
  const ending = isRequest ? "reject" : isSelf ? "leave" : "remove";
  const footer = <SubmitButton form={form} label={t(isRequest ? "admin.member.approve" : "common.save")} />;
  return (
    <Page title={t(isRequest ? "admin.member.request" : "admin.member.title")} footer={footer}>
      {children}
      <Card>
        <Row>
          <Initial name={member.displayName} size={56} />
          <Fill>
            <Text variant="heading">{member.displayName}</Text>
            <Text tone="quiet">{member.email}</Text>
          </Fill>
        </Row>
        <FormChips
          form={form}
          name="role"
          label={t("admin.member.role")}
          hint={t(`admin.roles.${role}`)}
          options={ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
        />
        {worksInSections(role) && <SectionChips form={form} sections={sections} />}
      </Card>
      <Button variant="dangerPlain" icon="user-x" label={t(`admin.${ending}.action`)} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`admin.${ending}.question`, { name: member.displayName })}
        message={t(`admin.${ending}.consequence`)}
        confirmLabel={t(`admin.${ending}.confirm`)}
        onConfirm={() => save({ status: "removed" })}
        onCancel={() => setAsking(false)}
      />
    </Page>
  );
}
