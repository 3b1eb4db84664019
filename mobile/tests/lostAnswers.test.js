import { screen } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { connectTo } from "./support/network";
import { fill, press, renderScreen, testSession } from "./support/render";

const DEAD_LINK = { code: "invalid", details: { token: "This link has expired or was already used." } };

/** A server whose link works once, and whose answer to that use never arrives. */
function loseTheAnswerOfALink() {
  let isUsed = false;
  connectTo(async (config) => {
    if (!config.data?.includes("password")) return { status: 204, headers: {}, config };
    const response = isUsed ? { status: 422, headers: {}, data: DEAD_LINK, config } : undefined;
    isUsed = true;
    throw new AxiosError("Failed", undefined, config, null, response);
  });
}

test("a reset that is retried after a lost answer says that the first try used the link", async () => {
  loseTheAnswerOfALink();
  await renderScreen("ResetLink", { params: { token: "test-token" }, session: { server: testSession().server } });
  await fill({ "New password": "torque-wrench-43" });
  await press("Set password");
  await press("Retry");
  expect(await screen.findByText(/^Your earlier try used this link.*the password that you typed then/)).toBeVisible();
});
