import { ROLES } from "@benchstock/domain/organizations.js";
import { can } from "@benchstock/domain/permissions.js";
import * as v from "valibot";
import { t } from "../../i18n";

/** Whether a role's rights depend on the member's sections. */
export function worksInSections(role) {
  const mayIssue = (sectionIds) => can({ status: "active", role, sectionIds }, "issue", "any");
  return mayIssue(["any"]) !== mayIssue([]);
}

/** The server takes a maintainer with no section, but an admin who saves one has most likely forgotten it. */
export const rightsSchema = v.pipe(
  v.object({ role: v.picklist(ROLES), sectionIds: v.array(v.string()) }),
  v.forward(
    v.check(({ role, sectionIds }) => !worksInSections(role) || sectionIds.length > 0, t("admin.member.chooseSection")),
    ["sectionIds"],
  ),
  v.transform(({ role, sectionIds }) => ({ role, sectionIds: worksInSections(role) ? sectionIds : [] })),
);
