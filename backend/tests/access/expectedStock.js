const allowed = [200, 200, 200, 200];

/** Any member may read these, and another organization's section gives an empty list. */
const listOf = (route) => ({
  own: allowed,
  other: allowed,
  foreign: allowed,
  async aim(place) {
    await place.item({ niin: "012340005", stockTo: 2 });
    await place.item({ niin: "012340006", minLevel: 20 });
    return place;
  },
  call: (caller, { sectionId }) => caller.get(`${route}?section=${sectionId}`),
});

export const ORGANIZATION_ROUTES = {
  "GET /stock": listOf("/stock"),
  "GET /excess": listOf("/excess"),
  "GET /summary/levels": listOf("/summary/levels"),
};
