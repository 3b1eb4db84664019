const SHOWN = [
  "id",
  "nomenclature",
  "shopName",
  "fsc",
  "niin",
  "partNumber",
  "location",
  "quantity",
  "minLevel",
  "unitOfIssue",
];

const briefly = (item) => Object.fromEntries(SHOWN.map((field) => [field, item[field]]));

/** A search's first `limit` items as `{sections: [{id, name, items}], more}`, alike from the server and a device. */
export function groupBySection(items, sections, limit) {
  const shown = items.slice(0, limit);
  const grouped = sections.map(({ id, name }) => ({
    id,
    name,
    items: shown.filter(({ sectionId }) => sectionId === id).map(briefly),
  }));
  return { sections: grouped.filter((section) => section.items.length > 0), more: items.length > limit };
}
