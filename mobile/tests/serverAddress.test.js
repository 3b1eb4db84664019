import { act, screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { CameraScanner } from "../src/components/Scanner/CameraScanner";
import { useSession } from "../src/stores/session";
import { describeError } from "../src/utils/errors";
import { answerWith, connectTo } from "./support/network";
import { fill, press, renderScreen, testSession } from "./support/render";

jest.mock("../src/components/Scanner/CameraScanner", () => ({ CameraScanner: jest.fn(() => null) }));

const SECURE = "https://192.168.1.20:5000";
const PLAIN_SIDE = { "GET /health": () => ({ status: 403, data: { code: "https_required" } }) };
const scan = (payload) => act(async () => CameraScanner.mock.lastCall[0].onScan(payload));

async function signInAt(address) {
  await renderScreen("SignIn");
  await fill({ "Server address": address, Email: "test@unit.example", Password: "torque-wrench-42" });
  await press("Sign in");
}

test("Sign in takes the address from the server's code, and from no other", async () => {
  await renderScreen("SignIn");
  await press("Scan the server's code");
  await scan("https://other.example/menu");
  expect(screen.getByText(/not a Benchstock server's code/)).toBeOnTheScreen();
  await scan("http://192.168.1.20:5000/start?https");
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue(SECURE);
});

test("a bare address of an HTTPS server never gets the password in the clear", async () => {
  const { user, memberships } = testSession();
  const requests = answerWith({
    ...PLAIN_SIDE,
    "POST /auth/signin": () => ({ data: { token: "new-token", user } }),
    "GET /auth/status": () => ({ data: { user, memberships } }),
  });
  await signInAt("192.168.1.20:5000");
  await screen.findByText("Test Motor Pool");
  expect(requests.filter(({ baseURL }) => !baseURL.startsWith(SECURE)).map(({ call }) => call)).toEqual([
    "GET /health",
  ]);
  expect(useSession.getState().server).toBe(SECURE);
});

const failWith = (responseText) => () =>
  connectTo((config) => Promise.reject(new AxiosError("Network Error", "ERR_NETWORK", config, { responseText })));

test.each([
  ["the port answers in plain HTTP", () => answerWith(PLAIN_SIDE), /does not trust its certificate/],
  ["Android names it", failWith("java.security.cert.CertPathValidatorException: Trust anchor"), /does not trust/],
  ["nothing answers", failWith("Failed to connect to /192.168.1.20:5000"), /did not answer/],
])("a certificate failure is told from no answer, when %s", async (_, arrange, expected) => {
  arrange();
  await signInAt(SECURE);
  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each(["Failed to write value.", "Failed to write manifest file.", "write failed: ENOSPC"])(
  "a full phone is recognized by: %s",
  (message) => expect(describeError(new Error(message))).toMatch(/Free some space/),
);
