import { idOfName } from "@benchstock/domain/custody.js";
import { labelCode } from "@benchstock/domain/labelCodes.js";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { openCounter } from "../src/actions/counter";
import { newId } from "../src/platform/ids";
import { currentEngine } from "../src/stores/engines";
import { expectShown, lendingWith } from "./support/lending";
import { fill, press, renderScreen } from "./support/render";
import { standInForFile, syncRound } from "./support/standIn";

const standIn = standInForFile();
const { admin, addTool, lend } = lendingWith(standIn);
const EXAMPLE = idOfName("SPC Example");
let tool;

beforeEach(async () => {
  tool = await addTool();
  await admin().post("/people", { clientId: newId(), name: "SPC Example" });
});

async function openOffline(name, params) {
  await standIn.enterAs(standIn.unit.lead);
  standIn.setOffline(true);
  await renderScreen(name, { params });
}

async function afterSync(route) {
  standIn.setOffline(false);
  await syncRound();
  return admin().get(route);
}

const pending = () => currentEngine().snapshot().view.pending;
const nameAndJob = async (name) => {
  await fill({ "Issued to": name });
  await act(async () => screen.getByLabelText(/^Work order/).props.onChangeText("WO-1"));
};

test.each([
  ["It is SPC Example", "SPC Example"],
  ["Add Example as a new person", "Example"],
])("a name like one on the roster is asked about first: %s", async (answer, holder) => {
  await openOffline("Issue", { itemId: tool.id });
  await nameAndJob("Example");
  await press("Confirm issue");
  await expectShown("SPC Example is on the roster. Is Example the same person?");
  expect(pending()).toEqual([]);
  await press(answer);
  expect(screen.queryByText("Answer the question about this name.")).toBeNull();
  await press("Confirm issue");
  expect((await afterSync("/signed-out")).holdings).toMatchObject([{ holder }]);
});

test("a label that is scanned into a form's name gives its person, and is never taken for a name", async () => {
  await openOffline("Issue", { itemId: tool.id });
  const name = () => screen.getByLabelText("Issued to");
  async function scan(kind, id) {
    const text = name().props.value + labelCode(standIn.unit.organization.id, kind, id);
    await fill({ "Issued to": text });
    await act(async () => fireEvent(name(), "submitEditing", { nativeEvent: { text } }));
  }
  await fill({ "Issued to": "SG" });
  await scan("item", tool.id);
  expect(name()).toHaveDisplayValue("SG");
  await scan("person", EXAMPLE);
  expect(name()).toHaveDisplayValue("SPC Example");
});

test("the Counter asks before it brings back someone who has left", async () => {
  await admin().patch(`/people/${EXAMPLE}`, { clientId: newId(), isRetired: true });
  await openOffline("Counter");
  await nameAndJob("spc example");
  await act(async () => openCounter("issue").scan(labelCode(standIn.unit.organization.id, "item", tool.id)));
  await press("Issue 1 line");
  expect(pending()).toEqual([]);
  await press("Bring back SPC Example");
  await press("Issue 1 line");
  expect((await afterSync("/people")).people).toMatchObject([{ id: EXAMPLE, retiredAt: null }]);
});

test("the roster finds a name from before a rename, and adds one that was merged away", async () => {
  await admin().post("/people", { clientId: newId(), name: "PFC Other" });
  await admin().patch(`/people/${EXAMPLE}`, { clientId: newId(), name: "SGT Married" });
  await admin().post(`/people/${idOfName("PFC Other")}/merge`, { clientId: newId(), intoId: EXAMPLE });
  await openOffline("People");
  await fill({ "Search names": "example" });
  await expectShown("SGT Married");
  await press("Add person");
  await fill({ Name: "PFC Other" });
  await press("Save");
  await press("Add PFC Other as a new person");
  expect((await afterSync("/people")).people.map(({ name }) => name).sort()).toEqual(["PFC Other", "SGT Married"]);
});

test("My tools leads to the user's own entry under any name", async () => {
  await lend(tool, "SPC Example", { toUserId: standIn.unit.lead.user.id });
  await openOffline("SignedOut");
  await press("My tools");
  await expectShown("1 open loan");
});

test("Me stays the user when a pull gives their name to another member", async () => {
  await openOffline("Issue", { itemId: tool.id });
  await nameAndJob("");
  await press("Me");
  await lend(tool, "Test lead", { toUserId: standIn.unit.maintainer.user.id });
  await afterSync("/people");
  await press("Confirm issue");
  const { holdings } = await afterSync("/signed-out");
  expect(holdings.map(({ holder }) => holder).sort()).toEqual(["Test lead", "Test lead (2)"]);
});
