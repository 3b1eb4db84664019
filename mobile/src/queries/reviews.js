/** What the member has to review, in some sections or in all. What belongs to no section is only among all. */
export const listReviews = (view, sectionIds) =>
  sectionIds
    ? view.reviews().filter(({ sectionId }) => sectionIds.includes(sectionId))
    : [...view.refusedHereOnly, ...view.reviews()];
