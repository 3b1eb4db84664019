import { AddClerkScreen } from "./AddClerkScreen";
import { LockScreen } from "./LockScreen";
import { ShareDeviceScreen } from "./ShareDeviceScreen";

export default [
  { name: "Lock", path: "locked", component: LockScreen, stages: ["locked"] },
  { name: "AddClerk", path: "add-clerk", component: AddClerkScreen, stages: ["locked"] },
  { name: "ShareDevice", path: "share-device", component: ShareDeviceScreen, isPersonal: true },
];
