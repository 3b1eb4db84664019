import { act, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";
import { Linking, Platform } from "react-native";
import { recoverPickedPhotos } from "../src/actions/photoCapture";
import { photoQueueOf } from "../src/actions/photoQueues";
import { compressPhoto } from "../src/platform/compressPhoto";
import { newId } from "../src/platform/ids";
import { openFolder } from "../src/platform/photoFolder";
import { closeEngine, currentEngine, openEngines } from "../src/stores/engines";
import { params, signIn, uploaded, uploads } from "./support/photos";
import { fill, press, renderScreen } from "./support/render";

// As on a phone, React Native's FormData is in place before axios loads. It keeps a `{uri}` part as it is.
jest.mock("axios", () => {
  globalThis.FormData = require("react-native/Libraries/Network/FormData").default;
  return jest.requireActual("axios");
});
jest.mock("expo-image-picker", () => ({
  CameraType: { back: "back" },
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));

let held;

function inCacheFolder(content) {
  const file = new File(Paths.cache, `${newId()}.jpg`);
  file.write(content);
  return { uri: file.uri };
}

/** A picked "image" is a file that holds its upright size, and the manipulator's stand-in writes the size it was given. */
const picked = (size = { width: 3024, height: 4032 }) => inCacheFolder(JSON.stringify(size));

function manipulate(uri) {
  const hold = (object) => (held.add(object), Object.assign(object, { release: () => held.delete(object) }));
  let size;
  async function renderAsync() {
    const rendered = size ?? JSON.parse(await new File(uri).text());
    return hold({
      ...rendered,
      saveAsync: async ({ format }) => inCacheFolder(`${format} ${rendered.width}x${rendered.height}`),
    });
  }
  return hold({ resize: (wanted) => (size = wanted), renderAsync });
}

const queue = () => photoQueueOf(currentEngine());
const filesIn = (directory) => directory.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));
const emptyOut = (directory) => directory.list().forEach((entry) => entry.delete());

beforeEach(() => {
  held = new Set();
  [Paths.cache, Paths.document].forEach(emptyOut);
  ImageManipulator.manipulate.mockImplementation(manipulate);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockImplementation(async () => ({ assets: [picked()] }));
  picker.launchImageLibraryAsync.mockImplementation(async () => ({ assets: [picked()] }));
});
afterEach(() => jest.restoreAllMocks());

describe("files on the phone", () => {
  test.each([
    [{ width: 3024, height: 4032 }, "jpeg 1200x1600"],
    [{ width: 8064, height: 6048 }, "jpeg 1600x1200"],
    [{ width: 800, height: 600 }, "jpeg 800x600"],
  ])("%j becomes %s, whatever size the picker reports", async (size, expected) => {
    const bytes = await compressPhoto({ ...picked(size), width: 0, height: 0 });
    expect([Buffer.from(bytes).toString(), held.size]).toEqual([expected, 0]);
  });

  test("a queued photo uploads after the system has emptied the cache folder and moved the app", async () => {
    await signIn();
    await renderScreen("ItemDetail", { params });
    await press("Take photo");
    await screen.findByRole("button", { name: "Photo 1 of 1, Pending" });
    expect(filesIn(Paths.cache)).toEqual([]);
    screen.unmount();

    await Promise.all(openEngines().map(closeEngine));
    emptyOut(Paths.cache);
    const moved = new Directory(Paths.bundle, newId());
    moved.create();
    await new Directory(Paths.document, "photos").move(moved);
    jest.spyOn(Paths, "document", "get").mockImplementation(() => new Directory(moved.uri));

    await currentEngine().syncOnce();
    await queue().uploadOnce();
    expect(uploads).toEqual([
      { type: "image/jpeg", content: "jpeg 1200x1600", uri: expect.stringContaining(moved.uri) },
    ]);
    expect([filesIn(moved).length, filesIn(Paths.cache).length]).toEqual([0, 1]);
  });

  test("a write that fails leaves no file", async () => {
    jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("No space left"));
    const folder = openFolder("test", { lasting: true });
    await expect(folder.write("a", new Uint8Array(9))).rejects.toThrow("No space left");
    expect(await folder.list()).toEqual([]);
  });

  test("on Android, a photo taken while the system had closed the app is kept", async () => {
    await signIn();
    await renderScreen("ItemDetail", { params });
    picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    await press("Take photo");
    picker.getPendingResultAsync.mockImplementation(async () => ({ assets: [picked()] }));
    await act(recoverPickedPhotos);
    if (Platform.OS === "ios") return expect(queue().snapshot()).toEqual([]);
    await screen.findByText(/The app was closed while this was being taken/);
    await press("Add to the item");
    await act(queue().uploadOnce);
    expect(uploads).toHaveLength(1);
  });
});

describe("after Android killed the app behind the camera, with nothing handed over", () => {
  const onAndroid = Platform.OS === "android" ? test : test.skip;
  const pickerFolder = () => new Directory(Paths.cache, "ImagePicker");

  /** Leaves the picker's folder with an older original, a launch that took nothing, and the new photo. */
  async function killAfterTakingAPhoto() {
    await signIn();
    await renderScreen("ItemDetail", { params });
    picker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
    picker.getPendingResultAsync.mockResolvedValue(null);
    await press("Take photo");
    pickerFolder().create();
    const contents = { older: '{"width":1,"height":1}', empty: "", taken: '{"width":4032,"height":3024}' };
    for (const [name, content] of Object.entries(contents)) new File(pickerFolder(), name).write(content);
    jest.spyOn(File.prototype, "lastModified", "get").mockImplementation(function () {
      return Date.now() - (this.name === "older" ? 3_600_000 : 0);
    });
  }

  onAndroid("the photo is found in the picker's folder, once, and no original stays", async () => {
    await killAfterTakingAPhoto();
    await act(recoverPickedPhotos);
    await act(recoverPickedPhotos);
    expect([queue().snapshot(), pickerFolder().list()]).toMatchObject([[{ reason: "interrupted" }], []]);
    await press("Add to the item");
    await act(queue().uploadOnce);
    expect(uploads).toMatchObject([{ content: "jpeg 1600x1200" }]);
  });

  onAndroid("a photo whose decoding ends the app is tried at two starts, and then given up", async () => {
    await killAfterTakingAPhoto();
    const endsTheApp = jest.fn(() => new Promise(() => {}));
    ImageManipulator.manipulate.mockImplementation(() => ({ renderAsync: endsTheApp }));
    for (const start of [1, 2]) {
      recoverPickedPhotos();
      await waitFor(() => expect(endsTheApp).toHaveBeenCalledTimes(start));
    }
    await act(recoverPickedPhotos);
    expect([endsTheApp.mock.calls.length, pickerFolder().list()]).toEqual([2, []]);
  });
});

describe("taking a photo", () => {
  test("a denied camera is explained, with the library and the settings on offer", async () => {
    picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await signIn({ role: "maintainer" });
    await renderScreen("ItemDetail", { params });
    await press("Take photo");
    await screen.findByText(/not allowed to use the camera/);
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    await press("Open settings");
    expect(openSettings).toHaveBeenCalled();
    await press("Choose photo");
    await screen.findByRole("button", { name: "Photo 1 of 1, Pending" });
  });

  test("a file that is no picture and a full device are each explained", async () => {
    await signIn();
    await renderScreen("ItemDetail", { params });
    picker.launchImageLibraryAsync.mockResolvedValueOnce({ assets: [inCacheFolder("not a picture")] });
    await press("Choose photo");
    await screen.findByText(/cannot read that file as a picture/);
    jest.spyOn(File.prototype, "move").mockRejectedValue(new Error("No space left"));
    await press("Take photo");
    await screen.findByText(/no room for the photo/);
    expect([queue().snapshot(), filesIn(Paths.cache), held.size]).toEqual([[], [], 0]);
  });

  test("an issue that is confirmed while its photo is being compressed waits for the photo", async () => {
    await signIn();
    await renderScreen("Issue", { params });
    await fill({ Quantity: "1", "Issued to": "Test mechanic" });
    let finish;
    const slow = new Promise((resolve) => (finish = resolve));
    ImageManipulator.manipulate.mockImplementation((uri) => {
      const context = manipulate(uri);
      return { ...context, renderAsync: () => slow.then(context.renderAsync) };
    });
    await press("Take photo");
    await press("Confirm issue");
    const pending = () => currentEngine().snapshot().view.pending;
    expect(pending()).toEqual([]);
    await act(async () => finish());
    await waitFor(() => expect(pending()).toHaveLength(1));
    expect(queue().snapshot()).toMatchObject([{ transactionId: pending()[0].change.clientId, reason: "change" }]);
  });

  test("a viewer sees the gallery and no way to add to it", async () => {
    await signIn({ role: "viewer", photos: [uploaded()] });
    await renderScreen("ItemDetail", { params });
    await screen.findByRole("button", { name: "Photo 1 of 1, Uploaded" });
    expect(screen.queryByRole("button", { name: "Take photo" })).toBeNull();
  });
});
