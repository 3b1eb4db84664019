import { memberUpdateSchema } from "#domain/organizations.js";
import { parse } from "#domain/parse.js";
import { listMemberEvents, listMembers, updateMember } from "../services/members.js";
import { answering, reading } from "./answering.js";
import { memberEventsQuery, pageByIdQuery } from "./querySchemas.js";

export const list = reading(pageByIdQuery, listMembers);
export const events = reading(memberEventsQuery, listMemberEvents);
export const update = answering(200, ({ services, member, params, body }) =>
  updateMember(services, member, params.id, parse(memberUpdateSchema, body)),
);
