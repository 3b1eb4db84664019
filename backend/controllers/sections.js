import { sectionSchema } from "#domain/organizations.js";
import { parse } from "#domain/parse.js";
import { text } from "#domain/text.js";
import { searchSections } from "../services/findItems.js";
import { createSection, deleteSection, listSections, renameSection } from "../services/sections.js";
import { answering, reading } from "./answering.js";
import { querySchema } from "./querySchemas.js";

const searchQuery = querySchema({ q: text(200) });

export const list = answering(200, async ({ services, member }) => ({
  sections: await listSections(services, member),
}));
export const search = reading(searchQuery, searchSections);
export const create = answering(201, ({ services, member, body }) =>
  createSection(services, member, parse(sectionSchema, body)),
);
export const rename = answering(200, ({ services, member, params, body }) =>
  renameSection(services, member, params.id, parse(sectionSchema, body)),
);
export const remove = answering(204, ({ services, member, params }) => deleteSection(services, member, params.id));
