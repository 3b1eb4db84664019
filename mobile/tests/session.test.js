import { storage } from "../src/platform/storage";
import {
  beginSession,
  clientFor,
  markEnded,
  onSignOut,
  refreshStatus,
  signOut,
  stageOf,
  useSession,
} from "../src/stores/session";
import { answerWith } from "./support/network";
import { testSession } from "./support/render";

const orgToken = ({ authorization }) => ({ data: { token: `org of ${authorization}` } });
let session;

beforeEach(async () => {
  session = testSession();
  await useSession.setState(session);
});

test("an organization's token is fetched once, however many calls need it", async () => {
  const requests = answerWith({ "POST /auth/org": orgToken, "GET /sections": () => ({}) });
  await Promise.all([1, 2, 3].map(() => clientFor(session.orgId).get("/sections")));
  await clientFor(session.orgId).get("/sections");
  expect(requests.filter(({ call }) => call === "POST /auth/org")).toHaveLength(1);
  expect(requests.at(-1).authorization).toBe("Bearer org of Bearer test-token");
});

test("one user's client sends nothing once another has signed in, and does not end their session", async () => {
  const requests = answerWith({ "POST /auth/org": orgToken });
  const client = clientFor(session.orgId);
  await beginSession({ ...testSession(), token: "second-token", memberships: session.memberships });
  await expect(client.get("/sections")).rejects.toMatchObject({ status: 401 });
  expect(requests).toEqual([]);
  expect(useSession.getState().token).toBe("second-token");
});

test("a 401 ends the session whose token it refuses, and not one that began while it was on its way", async () => {
  const refused = { status: 401, data: { code: "signed_out" } };
  const signInAgain = () => beginSession({ ...session, token: "again" });
  answerWith({
    "POST /auth/org": orgToken,
    "GET /sections": () => signInAgain().then(() => refused),
    "GET /members": () => refused,
  });
  await expect(clientFor(session.orgId).get("/sections")).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toMatchObject({ token: "again", ended: false });
  await expect(clientFor(session.orgId).get("/members")).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState()).toMatchObject({ token: null, ended: true });
});

test("a 403 leaves the session open", async () => {
  answerWith({ "POST /auth/org": orgToken, "GET /members": () => ({ status: 403, data: { code: "forbidden" } }) });
  await expect(clientFor(session.orgId).get("/members")).rejects.toMatchObject({ code: "forbidden" });
  expect(stageOf(useSession.getState())).toBe("member");
});

test("after an ended session the same user carries on, and another user starts with the first one signed out", async () => {
  const signedOut = [];
  const stopListening = onSignOut(async () => signedOut.push(useSession.getState().user.id));
  await markEnded();
  await beginSession({ ...session, token: "again" });
  expect(useSession.getState()).toMatchObject({ orgId: session.orgId, ended: false });
  expect(signedOut).toEqual([]);

  await markEnded();
  await beginSession(testSession());
  expect(useSession.getState().orgId).toBeNull();
  expect(signedOut).toEqual([session.user.id]);
  stopListening();
});

test("a removed member leaves the organization and loses its token", async () => {
  await useSession.setState({ orgTokens: { [session.orgId]: "org-token" } });
  answerWith({ "GET /auth/status": () => ({ data: { user: session.user, memberships: [] } }) });
  await refreshStatus();
  expect(useSession.getState().orgId).toBeNull();
  expect(useSession.getState().orgTokens).toEqual({});
});

test("a status that arrives after sign-out brings nobody back", async () => {
  answerWith({
    async "GET /auth/status"() {
      await signOut();
      return { data: session };
    },
  });
  await refreshStatus();
  expect(useSession.getState().user).toBeNull();
  expect(await storage.get("session")).not.toContain("test-token");
});

test("the session is read back with no server", async () => {
  const stored = await storage.get("session");
  await signOut();
  await storage.set("session", stored);
  await useSession.load();
  expect(stageOf(useSession.getState())).toBe("member");
});
