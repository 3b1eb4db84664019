import { TransactionsScreen } from "./TransactionsScreen";

export default [
  {
    name: "Transactions",
    path: "transactions",
    getComponent: () => TransactionsScreen,
    menu: { icon: "list", label: "ledger.title", order: 30 },
  },
];
