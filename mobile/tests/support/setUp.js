import "@testing-library/react-native/dont-cleanup-after-each";
import { cleanupAsync, configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import "../../src/i18n";
import "./quiet";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () => require("@react-native-community/netinfo/jest/netinfo-mock"));
jest.mock("react-native-safe-area-context", () => require("react-native-safe-area-context/jest/mock").default);
jest.mock("@shopify/flash-list", () => ({ FlashList: require("./PlainList").PlainList }));
// The real icons load their font first, and then update outside of any test step.
jest.mock("@expo/vector-icons/Feather", () => "Icon");
// On Android the real one asks for its native module as soon as it is imported.
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
// Text is looked for as it reads, without the unseen marks at which a line may break.
jest.mock("../../src/platform/lineBreaks", () => ({ joinBreakably: (pieces) => pieces.join("") }));
jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => require("node:crypto").randomFillSync(bytes) }));
jest.mock("../../src/services/client.js", () => {
  const actual = jest.requireActual("../../src/services/client.js");
  const { adapter } = require("./network");
  return { ...actual, createClient: (options) => actual.createClient({ adapter, ...options }) };
});

configure({ asyncUtilTimeout: 30_000 });
// React takes a stack trace for each element, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

beforeEach(() => require("./reset").resetDevice());
// The library's own clean-up first waits a turn, in which a timer or an answer could reach the screen outside act.
afterEach(() => cleanupAsync());
