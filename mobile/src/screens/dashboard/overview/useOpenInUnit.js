import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { switchOrganization, useSession } from "../../../stores/session";

/** `open(orgId, screen, params)` shows a screen of any of the user's organizations, and Back returns here. */
export function useOpenInUnit() {
  const navigation = useNavigation();
  const [error, setError] = useState(null);
  const currentId = useSession((session) => session.orgId);
  const openedId = useRef(currentId);
  // A switch that was made on another screen leads to the Dashboard, as it does when this one is not open.
  useEffect(() => {
    if (currentId !== openedId.current) navigation.popToTop();
  }, [currentId, navigation]);

  const show = useCallback(
    async (orgId, name, params) => {
      if (orgId !== useSession.getState().orgId) {
        openedId.current = orgId;
        await switchOrganization(orgId);
        // A switch throws the other screens away, and a new one can be opened only once that has been drawn.
        await new Promise((resolve) => setTimeout(resolve));
      }
      navigation.navigate(name, params);
    },
    [navigation],
  );
  // It stays the same between renders, so that an answer from one organization does not draw every cell again.
  const open = useCallback((...place) => show(...place).catch(setError), [show]);
  return { open, error };
}
