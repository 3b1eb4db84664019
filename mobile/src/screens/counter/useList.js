import { useStore } from "zustand";

/** Part of the list that is on the Counter. */
export const useList = ({ store, mode }, select) => useStore(store, (lists) => select(lists[mode]));
