const allowed = [200, 200, 200, 200];

export const ORGANIZATION_ROUTES = {
  "GET /summary/daily": {
    ...{ own: allowed, other: allowed, foreign: allowed },
    aim: (place) => place.item(),
    call: (caller, { id }) => caller.get(`/summary/daily?starts=2020-01-01&item=${id}`),
  },
};
