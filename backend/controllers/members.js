import { memberUpdateSchema } from "#domain/organizations.js";
import { parse } from "#domain/parse.js";
import { listMemberEvents, listMembers, updateMember } from "../services/members.js";
import { answering } from "./answering.js";
import { memberEventsQuery, pageByIdQuery } from "./querySchemas.js";

export const list = answering(200, ({ services, member, query }) =>
  listMembers(services, member, parse(pageByIdQuery, query)),
);
export const events = answering(200, ({ services, member, query }) =>
  listMemberEvents(services, member, parse(memberEventsQuery, query)),
);
export const update = answering(200, ({ services, member, params, body }) =>
  updateMember(services, member, params.id, parse(memberUpdateSchema, body)),
);
