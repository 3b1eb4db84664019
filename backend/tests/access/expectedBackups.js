export const ORGANIZATION_ROUTES = {
  "GET /backups": { own: [403, 403, 403, 200], call: (caller) => caller.get("/backups") },
};
