import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { useSession } from "../src/stores/session";
import { answerWith } from "./support/network";
import { fill, press, renderScreen, SERVER, testSession } from "./support/render";

const newcomer = () => testSession({ role: null });
const unverified = () => testSession({ role: null, emailVerified: false });
const link = { token: "test-link" };

describe.each(["light", "dark"])("in the %s theme", (theme) => {
  test.each(
    [
      ["SignIn", "Forgot password?"],
      ["SignUp", "Create account"],
      ["ForgotPassword", "Send reset link"],
      ["VerifyLink", "Verify my email", undefined, link],
      ["ResetLink", "Set password", testSession, link],
      ["VerifyEmail", "Resend", unverified],
      ["OrgSelect", "Join with a code", newcomer],
      ["CreateOrganization", "Create", newcomer],
      ["JoinOrganization", "Join", newcomer],
      ["Profile", "Switch organization", testSession],
    ].map(([name, action, makeSession, params]) => ({ name, action, makeSession, params })),
  )("$name offers $action", async ({ name, action, makeSession, params }) => {
    await renderScreen(name, { theme, params, session: makeSession?.() });
    expect(screen.getByRole("button", { name: action })).toBeEnabled();
  });
});

test("a phone signs in to the server whose address is typed", async () => {
  const { user, memberships } = testSession();
  const requests = answerWith({
    "GET /health": () => ({ status: 204 }),
    "POST /auth/signin": () => ({ data: { token: "new-token", user } }),
    "GET /auth/status": () => ({ data: { user, memberships } }),
  });
  await renderScreen("SignIn");
  await fill({ Email: " Test@Unit.example ", Password: "torque-wrench-42" });
  await press("Sign in");
  expect(screen.getByText("Enter the server's address.")).toBeOnTheScreen();

  await fill({ "Server address": "192.168.1.20:5000/" });
  await press("Sign in");
  expect(await screen.findByText("Test Motor Pool")).toBeOnTheScreen();
  expect(requests[1]).toMatchObject({ baseURL: "http://192.168.1.20:5000/api", body: { email: "test@unit.example" } });
  expect(useSession.getState()).toMatchObject({ server: "http://192.168.1.20:5000", token: "new-token" });
});

test("the address and email typed on Sign in carry over to Sign up", async () => {
  await renderScreen("SignIn");
  await fill({ "Server address": SERVER, Email: "test@unit.example" });
  await press("Create an account");
  expect(screen.getByLabelText("Display name")).toBeOnTheScreen();
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue(SERVER);
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("test@unit.example");
});

test("a refused resend shows the server's words and counts down its Retry-After", async () => {
  const message = "Please wait before requesting another email.";
  answerWith({
    "POST /auth/verify/resend": () => ({
      status: 429,
      headers: { "retry-after": "29" },
      data: { code: "cooldown", message },
    }),
  });
  await renderScreen("VerifyEmail", { session: unverified() });
  await press("Resend");
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /Resend in 2\d s/ })).toBeDisabled();
});

test("a new organization's join code goes to the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const session = newcomer();
  answerWith({
    "GET /auth/status": () => ({ data: session }),
    "POST /orgs": ({ body }) => ({ status: 201, data: { id: "new", joinCode: "ACDE3467", ...body } }),
  });
  await renderScreen("CreateOrganization", { session });
  await fill({ "Organization name": "Test Alpha", "Unit code": "TEST01" });
  await press("Create");
  await press("Share");
  expect(share).toHaveBeenCalledWith({ message: `Join Test Alpha on Benchstock at ${SERVER} with the code ACDE3467` });
});

test("a mail that the mail server refused is not called sent", async () => {
  const session = unverified();
  answerWith({
    "POST /auth/verify/resend": () => ({ status: 204 }),
    "GET /auth/status": () => ({ data: { ...session, verificationMail: "failed" } }),
  });
  await renderScreen("VerifyEmail", { session });
  await press("Resend");
  expect(await screen.findByText(/The email could not be sent.*resend in a minute/)).toBeOnTheScreen();
  expect(screen.queryByText("A new link was sent.")).toBeNull();
});

test("an ended session leads to Sign in with a notice", async () => {
  answerWith({ "GET /auth/status": () => ({ status: 401, data: { code: "signed_out", message: "Sign in." } }) });
  await renderScreen("Profile", { session: testSession() });
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("test@unit.example");
});
