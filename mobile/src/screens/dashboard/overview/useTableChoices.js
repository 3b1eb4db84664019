import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useMemo } from "react";

/** The table's order and open rows. They live in the address, and so outlast a visit to another organization. */
export function useTableChoices() {
  const navigation = useNavigation();
  const { by, falling, open } = useRoute().params ?? {};
  const openIds = useMemo(() => (open ? open.split(",") : []), [open]);
  const onToggle = useCallback(
    (orgId) => {
      const next = openIds.includes(orgId) ? openIds.filter((id) => id !== orgId) : [...openIds, orgId];
      navigation.setParams({ open: next.join() || undefined });
    },
    [navigation, openIds],
  );
  return {
    sort: by ? { key: by, descending: falling === "true" } : null,
    onSort: (sort) => navigation.setParams({ by: sort?.key, falling: sort?.descending ? "true" : undefined }),
    isOpen: (orgId) => openIds.includes(orgId),
    onToggle,
  };
}
