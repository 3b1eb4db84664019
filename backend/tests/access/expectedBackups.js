export const ORGANIZATION_ROUTES = {
  "GET /backups": { own: [403, 403, 403, 200], call: (caller) => caller.get("/backups") },
  "GET /journal": {
    own: [200, 200, 200, 200],
    async call(caller) {
      const { cursor = "none" } = (await caller.get("/changes")).body;
      return caller.get("/journal").query({ after: 0, cursor });
    },
  },
  "POST /journal": { own: [200, 200, 200, 200], call: (caller) => caller.post("/journal", { bundles: ["forged"] }) },
  "POST /journal/go-on": { own: [403, 403, 403, 204], call: (caller) => caller.post("/journal/go-on") },
  "GET /seal": { own: [200, 200, 200, 200], call: (caller) => caller.get("/seal") },
};
