import { joinSchema, leaveSchema, newOrganizationSchema, organizationUpdateSchema } from "#domain/organizations.js";
import { parse } from "#domain/parse.js";
import { leaveOrganization, requestToJoin } from "../services/members.js";
import {
  createOrganization,
  readOrganization,
  regenerateJoinCode,
  renameOrganization,
} from "../services/organizations.js";
import { answering } from "./answering.js";

export const create = answering(201, ({ services, caller, body }) =>
  createOrganization(services, caller, parse(newOrganizationSchema, body)),
);
export const join = answering(201, ({ services, caller, body }) =>
  requestToJoin(services, caller, parse(joinSchema, body)),
);
export const read = answering(200, ({ services, member, params }) => readOrganization(services, member, params.id));
export const leave = answering(204, ({ services, caller, params, body }) =>
  leaveOrganization(services, caller, params.id, parse(leaveSchema, body)),
);
export const rename = answering(200, ({ services, member, params, body }) =>
  renameOrganization(services, member, params.id, parse(organizationUpdateSchema, body)),
);
export const regenerate = answering(200, ({ services, member, params }) =>
  regenerateJoinCode(services, member, params.id),
);
