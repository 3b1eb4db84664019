const sectionRows = (orgId, { id, name, items }) => [
  { kind: "section", id: `${orgId} ${id}`, name },
  ...items.map((item) => ({ kind: "item", id: `${orgId} ${item.id}`, orgId, item })),
];

const organizationRows = ({ membership, data, asOf }) => [
  { kind: "organization", id: membership.orgId, membership, asOf },
  ...data.sections.flatMap((section) => sectionRows(membership.orgId, section)),
  ...(data.more ? [{ kind: "more", id: `${membership.orgId} more` }] : []),
];

/** The matches as one list, grouped by organization and then by section. Near ones show only if none is exact. */
export function matchRows(organizations) {
  const withMatches = organizations.filter(({ data }) => data?.sections.length);
  const exact = withMatches.filter(({ data }) => !data.near);
  if (exact.length || !withMatches.length) return exact.flatMap(organizationRows);
  return [{ kind: "near", id: "near" }, ...withMatches.flatMap(organizationRows)];
}
