import { canSomewhere } from "@benchstock/domain/permissions.js";
import { CounterScreen } from "./CounterScreen";
import { HandoverScreen } from "./HandoverScreen";

export default [
  {
    name: "Counter",
    path: "counter",
    getComponent: () => CounterScreen,
    menu: { icon: "repeat", label: "counter.title", order: 22, visible: (member) => canSomewhere(member, "issue") },
  },
  { name: "Handover", path: "handovers/:handoverId", getComponent: () => HandoverScreen },
];
