const byName = (a, b) => a.nomenclature.localeCompare(b.nomenclature);

export const summaryRows = (organizations) =>
  organizations.map((organization) => ({ kind: "summary", id: organization.membership.orgId, ...organization }));

function sectionRows(orgId, { items, sections }) {
  const sectionIds = [...new Set(items.map(({ sectionId }) => sectionId))];
  const nameOf = (sectionId) => sections.find(({ id }) => id === sectionId)?.name ?? "";
  return sectionIds
    .sort((a, b) => nameOf(a).localeCompare(nameOf(b)))
    .flatMap((sectionId) => [
      { kind: "section", id: `${orgId} ${sectionId}`, name: nameOf(sectionId) },
      ...items
        .filter((item) => item.sectionId === sectionId)
        .sort(byName)
        .map((item) => ({ kind: "item", id: `${orgId} ${item.id}`, orgId, item })),
    ]);
}

/** The matches as one list, grouped by organization and then by section. */
export const matchRows = (organizations) =>
  organizations
    .filter(({ data }) => data?.items.length)
    .flatMap(({ membership, data, asOf }) => [
      { kind: "organization", id: membership.orgId, membership, asOf },
      ...sectionRows(membership.orgId, data),
      ...(data.hasMore ? [{ kind: "more", id: `${membership.orgId} more` }] : []),
    ]);
