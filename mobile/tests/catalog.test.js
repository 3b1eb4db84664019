import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { scanFromPhoto } from "../src/platform/barcodePhoto";
import { saveCsv } from "../src/platform/files";
import { useCatalog } from "../src/stores/catalog";
import { answerWith } from "./support/network";
import { fill, press, renderScreen, testSession } from "./support/render";

jest.mock("../src/platform/files");
jest.mock("../src/platform/barcodePhoto");
jest.mock("expo-camera", () => ({
  CameraView: (props) => require("react").createElement("Camera", { testID: "camera", ...props }),
  useCameraPermissions: () => [{ granted: true, status: "granted" }],
}));

const RECORD = { niin: "012345678", fsc: "5120", nomenclature: "WRENCH,TEST", unitOfIssue: "EA" };
const serve = (answers) => answerWith({ "POST /auth/org": () => ({ data: { token: "test-org-token" } }), ...answers });

beforeEach(() => useCatalog.setState({ status: null, error: null }));

describe.each(["light", "dark"])("in the %s theme", (theme) => {
  test("Lookup turns a scanned label into a new item, from the server while the device has no catalog", async () => {
    serve({ "GET /niin/search": () => ({ data: { records: [RECORD] } }) });
    const navigation = await renderScreen("Lookup", { theme, session: testSession() });
    await press("Scan with the camera");
    if (Platform.OS === "android") {
      scanFromPhoto.mockResolvedValueOnce({ problem: "noBarcode" }).mockResolvedValueOnce({ payload: "5120012345678" });
      await press("Photograph the barcode");
      expect(screen.getByText(/No barcode could be read/)).toBeOnTheScreen();
      await press("Photograph the barcode");
    } else {
      await act(async () => fireEvent(screen.getByTestId("camera"), "barcodeScanned", { data: "5120012345678" }));
    }
    await press(/WRENCH,TEST/);
    expect(navigation.getCurrentRoute()).toMatchObject({ name: "ItemEditor", params: RECORD });
  });

  test("Transactions offline says that it may be partial, and still exports", async () => {
    await renderScreen("Transactions", { theme, session: testSession({ role: "viewer" }) });
    expect(await screen.findByText(/may be partial/)).toBeOnTheScreen();
    await press("Filters");
    await press("From: Any day");
    await press("Export CSV");
    expect(saveCsv).toHaveBeenLastCalledWith(expect.stringMatching(/-partial\.csv$/), expect.anything());
  });
});

test("a label that names nothing is explained", async () => {
  await renderScreen("Lookup", { session: testSession() });
  await fill({ "Search name, NIIN, serial or bin": "[)>\x1e06\x1d1TLOT7\x1e\x04" });
  expect(await screen.findByText(/names no stock number or serial/)).toBeOnTheScreen();
});

test("an admin whose sync is refused as already running follows the one that runs", async () => {
  let job = null;
  serve({
    "GET /niin/sync": () => ({ data: { job, records: 0, syncedAt: null } }),
    "GET /niin": () => ({ data: { records: [], total: 0, asOf: new Date(0).toISOString(), edition: "test" } }),
    "POST /niin/sync": () => {
      job = { status: "running", processed: 2000, total: 5000 };
      return { status: 409, data: { code: "sync_running", message: "A NIIN sync is already running." } };
    },
  });
  await renderScreen("Admin", { session: testSession() });
  await press("Start sync");
  expect(await screen.findByText("2,000 of 5,000 records")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Syncing…" })).toBeDisabled();
});
