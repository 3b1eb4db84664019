import { act, screen, waitFor } from "@testing-library/react-native";
import { openCounter } from "../src/actions/counter";
import { submitChange } from "../src/actions/queue";
import { addClerk, IDLE_MS, noteInput, shareDevice, unlock } from "../src/actions/sharedDevice";
import { labelCode } from "@benchstock/domain/labelCodes.js";
import { routesOf } from "../src/navigation/routes";
import { newId } from "../src/platform/ids";
import { storage } from "../src/platform/storage";
import { currentEngine } from "../src/stores/engines";
import { stageOf, useSession } from "../src/stores/session";
import { lockDevice } from "../src/stores/sharedDevice";
import { press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();
const PIN = "135790";
let hammer;

const issueOf = (item, quantity, toFrom) => ({
  kind: "transaction",
  type: "issue",
  clientId: newId(),
  itemId: item.id,
  quantity,
  toFrom,
  jobRef: "WO-1",
});
const stage = () => stageOf(useSession.getState());
const seat = ({ user }) => act(() => unlock(user.id, PIN));

async function typePin(pin) {
  await screen.findByLabelText("0 of 6 digits entered");
  for (const digit of pin) await press(digit);
}

beforeEach(async () => {
  const { lead, maintainer, viewer, password } = standIn.unit;
  hammer = await standIn.addItem({ nomenclature: "HAMMER,HAND", category: "tool", quantity: 10 });
  await standIn.enterAs(lead);
  await shareDevice({ deviceName: "Window", pin: PIN });
  for (const { user } of [viewer, maintainer]) await addClerk({ email: user.email, password, pin: PIN });
  await currentEngine().syncOnce();
});

afterEach(() => jest.restoreAllMocks());

test("with no signal, clerks switch by PIN; five wrong tries remove it and keep the work; and an idle device locks", async () => {
  const { maintainer, admin } = standIn.unit;
  standIn.setOffline(true);
  await submitChange(issueOf(hammer, 1, "Test driver"));
  await renderScreen("Dashboard");
  await press("Switch clerk, now Test maintainer");
  await press(/Test maintainer/);
  for (let tries = 0; tries < 5; tries++) await typePin("000000");
  await screen.findByText(/wrong five times/);
  expect(await unlock(maintainer.user.id, PIN)).toBe(false);

  await press("Back");
  await press(/Test lead/);
  await typePin(PIN);
  await screen.findByRole("button", { name: "Switch clerk, now Test lead" });
  expect(currentEngine().snapshot().view.item(hammer.id).quantity).toBe(9);

  const stored = await storage.get("session");
  expect(JSON.parse(stored).state).toMatchObject({ user: null, token: null, orgTokens: {} });
  expect(stored).not.toContain(PIN);
  expect(new Set(JSON.parse(stored).state.shared.clerks.map(({ pin }) => pin?.hash)).size).toBe(3);

  const now = Date.now();
  const clock = jest.spyOn(Date, "now").mockReturnValue(now + IDLE_MS);
  act(noteInput);
  clock.mockRestore();
  expect(stage()).toBe("locked");
  standIn.setOffline(false);
  await syncRound();
  const { transactions } = await standIn.as(admin).get("/transactions?type=issue");
  expect(transactions).toMatchObject([{ userId: maintainer.user.id }]);
});

test("no screen gives a clerk another's review or unconfirmed list", async () => {
  const { lead, maintainer, admin, sections, organization } = standIn.unit;
  const gasket = await standIn.addItem({ quantity: 1 });
  await currentEngine().syncOnce();
  await seat(lead);
  const refused = issueOf(gasket, 1, "SECRET recipient");
  await submitChange(refused);
  await standIn.as(admin).post("/transactions", issueOf(gasket, 1, "Test driver"));
  await currentEngine().syncOnce();
  const counter = openCounter("issue");
  await counter.store.loading;
  counter.set({ jobRef: "SECRET job" });
  counter.scan(labelCode(organization.id, "item", hammer.id));
  await waitFor(() => expect(counter.list().lines).toHaveLength(1));

  const params = { itemId: gasket.id, reviewId: refused.clientId, sectionId: sections.a.id };
  async function screensWithASecret(names) {
    const found = [];
    for (const name of names) {
      await renderScreen(name, { params });
      if (screen.queryAllByText(/SECRET/).length || screen.queryAllByDisplayValue(/SECRET/).length) found.push(name);
      screen.unmount();
    }
    return found;
  }

  lockDevice();
  expect(await screensWithASecret(["Lock"])).toEqual([]);
  await seat(maintainer);
  expect(await screensWithASecret(routesOf("member", true).map(({ name }) => name))).toEqual([]);
  expect(openCounter("issue").list().lines).toEqual([]);

  lockDevice();
  await seat(lead);
  const own = ["Counter", "Issue", "Reviews"];
  expect(await screensWithASecret(own)).toEqual(own);
  expect(openCounter("issue").list().lines).toHaveLength(1);
});
