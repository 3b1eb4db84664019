import { sectionSchema } from "@benchstock/domain/organizations.js";
import { useState } from "react";
import { createSection, deleteSection, loadRoster, renameSection } from "../../actions/admin";
import {
  Button,
  ConfirmDialog,
  FormDialog,
  FormText,
  IconButton,
  ListPage,
  ListRow,
  Row,
} from "../../components/Common";
import { OthersEdits } from "../../components/Inventory/OthersEdits";
import { useChangeForm } from "../../hooks/useChangeForm";
import { useView } from "../../hooks/useSnapshot";
import { useStaleGuard } from "../../hooks/useStaleGuard";
import { t } from "../../i18n";
import { figuresOf } from "../../queries/figures";
import { joinFacts } from "../../utils/quantities";
import { ServerStatus } from "./ServerStatus";
import { useServerData } from "./useServerData";

/** Renames a section, or with none, creates one. */
function NameDialog({ section, onSaved, onClose }) {
  const stored = { name: section?.name ?? "" };
  const form = useChangeForm({
    schema: sectionSchema,
    initialValues: stored,
    save({ name }) {
      guard.check();
      if (!section) return createSection(name);
      // The list can be a few seconds behind, so a name that was left alone is not sent.
      return name !== section.name && renameSection(section.id, name);
    },
    onSaved,
  });
  const guard = useStaleGuard(form, stored);
  return (
    <FormDialog
      form={form}
      title={t(section ? "admin.sections.rename" : "admin.sections.create")}
      onClose={onClose}
      submit={{ label: t("common.save") }}
    >
      <OthersEdits {...{ stored, guard }} />
      <FormText submits autoFocus form={form} name="name" label={t("admin.sections.name")} autoCapitalize="words" />
    </FormDialog>
  );
}

function SectionRow({ section: { id, name }, members, onRename, onDelete }) {
  const view = useView();
  const assigned = members.filter(({ sectionIds }) => sectionIds.includes(id));
  return (
    <ListRow
      title={name}
      subtitle={joinFacts(
        view.complete && t("admin.sections.items", { count: figuresOf(view, [id]).items }),
        t("admin.sections.members", { count: assigned.length }),
      )}
      action={
        <Row gap="sm">
          <IconButton icon="edit-2" label={t("admin.sections.renameNamed", { name })} onPress={onRename} />
          <IconButton icon="trash-2" tone="bad" label={t("admin.sections.deleteNamed", { name })} onPress={onDelete} />
        </Row>
      }
    />
  );
}

export function SectionsScreen() {
  const load = useServerData(loadRoster);
  const [{ dialog, sectionId }, setTask] = useState({});
  const close = () => setTask({});
  const sections = load.data?.sections ?? [];
  // Another admin may have renamed or deleted it since the dialog opened.
  const section = sections.find(({ id }) => id === sectionId);
  function showChange() {
    close();
    load.reload();
  }
  return (
    <>
      <ListPage
        title={t("admin.sections.title")}
        data={sections}
        renderItem={({ item }) => (
          <SectionRow
            section={item}
            members={load.data.members}
            onRename={() => setTask({ dialog: "name", sectionId: item.id })}
            onDelete={() => setTask({ dialog: "delete", sectionId: item.id })}
          />
        )}
        footer={<Button icon="plus" label={t("admin.sections.create")} onPress={() => setTask({ dialog: "name" })} />}
      >
        <ServerStatus load={load} />
      </ListPage>
      {dialog === "name" && (section || !sectionId) && (
        <NameDialog section={section} onSaved={showChange} onClose={close} />
      )}
      {dialog === "delete" && section && (
        <ConfirmDialog
          danger
          title={t("admin.sections.deleteQuestion", { name: section.name })}
          message={t(sections.length > 1 ? "admin.sections.deleteConsequence" : "admin.sections.lastOne")}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteSection(section.id).then(showChange)}
          onCancel={close}
        />
      )}
    </>
  );
}
