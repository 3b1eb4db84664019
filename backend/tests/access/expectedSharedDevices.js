export const ORGANIZATION_ROUTES = {
  "GET /devices": { own: [403, 403, 403, 200], call: (caller) => caller.get("/devices") },
  "DELETE /devices/:id": {
    own: [403, 403, 403, 204],
    foreign: [403, 403, 403, 404],
    aim: (place) => place.device(),
    call: (caller, { id }) => caller.delete(`/devices/${id}`),
  },
};

/** The organization's routes that answer 403 to a shared device's token, whatever its role. */
export const CLOSED_TO_CLERKS = [
  "GET /members",
  "GET /members/events",
  "PATCH /members/:id",
  "GET /orgs/:id (foreign)",
  "PATCH /orgs/:id",
  "POST /orgs/:id/joincode/regenerate",
  "POST /sections",
  "PATCH /sections/:id",
  "DELETE /sections/:id",
  "POST /niin/sync",
  "GET /backups",
  "POST /journal/go-on",
  "GET /devices",
  "DELETE /devices/:id",
];

/** Of the routes that need no organization, these take no token or end the caller's own. The rest answer 403. */
export const OPEN_TO_CLERKS = [
  "GET /health",
  "POST /auth/signup",
  "POST /auth/signin",
  "POST /auth/verify",
  "POST /auth/password/forgot",
  "POST /auth/password/reset",
  "POST /auth/link/check",
  "POST /auth/signout",
];

export const CLERKS_OUTSIDE_GET = { "shared removed": "403 not_a_member", "shared ended": "401 signed_out" };
