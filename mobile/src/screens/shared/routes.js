import { AddClerkScreen } from "./AddClerkScreen";
import { LockScreen } from "./LockScreen";
import { ShareDeviceScreen } from "./ShareDeviceScreen";

export default [
  { name: "Lock", path: "locked", getComponent: () => LockScreen, stages: ["locked"] },
  { name: "AddClerk", path: "add-clerk", getComponent: () => AddClerkScreen, stages: ["locked"] },
  { name: "ShareDevice", path: "share-device", getComponent: () => ShareDeviceScreen, isPersonal: true },
];
