/** The routes by which people correct themselves, in the form that `expected.js` describes. */
import { v7 as uuid } from "uuid";
import { PASSWORD } from "../support/unit.js";

export const ORGANIZATION_ROUTES = {
  "PATCH /orgs/:id": {
    own: [403, 403, 403, 200],
    foreign: [403, 403, 403, 404],
    call: (caller, { orgId }) => caller.patch(`/orgs/${orgId}`, { name: "Renamed unit" }),
  },
  // Without the upload's key, no role can. Another organization's id looks like a photo that has yet to arrive.
  "POST /photos/:id/withdraw": {
    own: [403, 403, 403, 403],
    foreign: [204, 204, 204, 204],
    aim: (place) => place.photo(),
    call: (caller, { id }) => caller.post(`/photos/${id}/withdraw`, { withdrawalKey: uuid() }),
  },
};

const NO_SESSION = { signedOut: 401, anonymous: 401 };

export const ACCOUNT_ROUTES = {
  "POST /auth/link/check": {
    answers: { others: 422 },
    call: (caller) => caller.post("/auth/link/check", { kind: "reset", token: "unsent" }),
  },
  "POST /auth/password/change": {
    answers: { ...NO_SESSION, others: 204 },
    call: (caller) => caller.post("/auth/password/change", { currentPassword: PASSWORD, password: PASSWORD }),
  },
  "PATCH /auth/profile": {
    answers: { ...NO_SESSION, others: 200 },
    call: (caller) => caller.patch("/auth/profile", { displayName: "Test renamed" }),
  },
  "POST /orgs/:id/leave": {
    answers: { ...NO_SESSION, unverified: 403, others: 204 },
    call: (caller, { organization }) => caller.post(`/orgs/${organization.id}/leave`),
  },
  "POST /orgs/:id/leave (another organization's)": {
    answers: { ...NO_SESSION, unverified: 403, others: 404 },
    call: (caller, _, { organization }) => caller.post(`/orgs/${organization.id}/leave`),
  },
};
