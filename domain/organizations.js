import * as v from "valibot";
import { listOf } from "./lists.js";
import { idSchema, requiredText } from "./text.js";

export const ROLES = ["viewer", "maintainer", "lead", "admin"];
export const JOIN_CODE_LENGTH = 8;
/** Without 0, O, 1, I, L, 5, S, 2, Z, 8, B, U and V, which are mistaken for each other on a whiteboard. */
export const JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY";
export const MAX_SECTIONS = 200;
export const MAX_ORGANIZATIONS_CREATED = 100;

export const organizationSchema = v.object({
  name: requiredText(80, "Enter the organization's name."),
  unitCode: requiredText(20, "Enter the unit code."),
});

export const newOrganizationSchema = v.object({ ...organizationSchema.entries, clientId: v.optional(idSchema) });
export const organizationUpdateSchema = v.partial(organizationSchema);

export const joinSchema = v.object({
  joinCode: v.pipe(
    requiredText(40, "Enter the join code."),
    v.transform((code) => code.replace(/[\s-]/g, "").toUpperCase()),
    v.length(JOIN_CODE_LENGTH, `A join code has ${JOIN_CODE_LENGTH} characters.`),
  ),
});

export const sectionSchema = v.object({ name: requiredText(60, "Enter the section's name.") });

/** The membership's version that the sender saw. */
const expectedVersion = v.optional(v.pipe(v.number("Give a version."), v.safeInteger("Give a version.")));

export const leaveSchema = v.object({ expectedVersion });

export const memberUpdateSchema = v.object({
  expectedVersion,
  status: v.optional(v.picklist(["active", "removed"], "Choose active or removed.")),
  role: v.optional(v.picklist(ROLES, "Choose a role.")),
  sectionIds: v.optional(listOf(idSchema, MAX_SECTIONS, "Choose sections.", "That is too many sections.")),
});
