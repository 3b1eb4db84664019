/** Who is at the screen of a locked device. */
export const NOBODY = { userId: null, displayName: "", role: "viewer", status: "active", sectionIds: [] };

/** What an entry or a photo keeps of its author. It is enough to show their work after they have left the device. */
export const asAuthor = ({ userId, displayName, role, status, sectionIds }) => ({
  userId,
  displayName,
  role,
  status,
  sectionIds,
});

/** A person with the membership that the last pull gave for them, if it gave one. */
export function withLatestRights(person, position) {
  const pulled = position?.organization?.clerks ?? [position?.membership];
  return { ...person, ...pulled.find((member) => member?.userId === person.userId) };
}
