import { joinSchema, organizationSchema } from "#domain/organizations.js";
import { parse } from "#domain/parse.js";
import { requestToJoin } from "../services/members.js";
import { createOrganization, readOrganization, regenerateJoinCode } from "../services/organizations.js";
import { answering } from "./answering.js";

export const create = answering(201, ({ services, caller, body }) =>
  createOrganization(services, caller, parse(organizationSchema, body)),
);
export const join = answering(201, ({ services, caller, body }) =>
  requestToJoin(services, caller, parse(joinSchema, body)),
);
export const read = answering(200, ({ services, member, params }) => readOrganization(services, member, params.id));
export const regenerate = answering(200, ({ services, member, params }) =>
  regenerateJoinCode(services, member, params.id),
);
