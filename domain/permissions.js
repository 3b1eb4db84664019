const ANYWHERE = "anywhere";
const OWN_SECTIONS = "own sections";

const sectionWork = { maintainer: OWN_SECTIONS, lead: OWN_SECTIONS, admin: ANYWHERE };
const leadWork = { lead: OWN_SECTIONS, admin: ANYWHERE };

/** Who may do what. The screens hide an action, and the server refuses it, by this one table. */
const RIGHTS = {
  read: { viewer: ANYWHERE, maintainer: ANYWHERE, lead: ANYWHERE, admin: ANYWHERE },
  issue: sectionWork,
  turnIn: sectionWork,
  addPhoto: sectionWork,
  editNotes: sectionWork,
  count: sectionWork,
  request: sectionWork,
  manageItems: leadWork,
  adjust: leadWork,
  receive: leadWork,
  order: leadWork,
  editSerials: leadWork,
  removePhoto: leadWork,
  import: leadWork,
  managePeople: leadWork,
  settleReviews: leadWork,
  administer: { admin: ANYWHERE },
};

/** Whether a membership allows an action in a section. */
export function can(membership, action, sectionId) {
  if (membership?.status !== "active") return false;
  const reach = RIGHTS[action][membership.role];
  return reach === ANYWHERE || (reach === OWN_SECTIONS && membership.sectionIds.includes(sectionId));
}

/** Whether a membership allows an action in at least one section. */
export const canSomewhere = (membership, action) =>
  can(membership, action) || !!membership?.sectionIds.some((sectionId) => can(membership, action, sectionId));

/** A review whose item never reached the server has no section, so it is for any lead. */
const leadsReview = (membership, { sectionId, subjects }) =>
  sectionId
    ? (subjects ?? [{ sectionId }]).some((subject) => can(membership, "settleReviews", subject.sectionId))
    : canSomewhere(membership, "settleReviews");

export const canSeeReview = (membership, review) =>
  review.userId === membership.userId || leadsReview(membership, review);

/** A refused change of most kinds means that stock has probably moved, so its author alone cannot wave it away. */
export const canDismissReview = (membership, review, { movesNoStock }) =>
  (movesNoStock ? canSeeReview : leadsReview)(membership, review);
