import { TransactionsScreen } from "./TransactionsScreen";

export default [
  {
    name: "Transactions",
    path: "transactions",
    component: TransactionsScreen,
    menu: { icon: "list", label: "ledger.title", order: 30 },
  },
];
