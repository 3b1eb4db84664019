const sectionRows = (orgId, { id, name, items }) => [
  { kind: "section", id: `${orgId} ${id}`, name },
  ...items.map((item) => ({ kind: "item", id: `${orgId} ${item.id}`, orgId, item })),
];

/** The matches as one list, grouped by organization and then by section. */
export const matchRows = (organizations) =>
  organizations
    .filter(({ data }) => data?.sections.length)
    .flatMap(({ membership, data, asOf }) => [
      { kind: "organization", id: membership.orgId, membership, asOf },
      ...data.sections.flatMap((section) => sectionRows(membership.orgId, section)),
      ...(data.more ? [{ kind: "more", id: `${membership.orgId} more` }] : []),
    ]);
