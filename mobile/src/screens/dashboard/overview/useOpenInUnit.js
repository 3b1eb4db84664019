import { NavigationContainerRefContext, useRoute } from "@react-navigation/native";
import { useCallback, useContext, useState } from "react";
import { switchOrganization, useSession } from "../../../stores/session";

/** `open(orgId, screen, params)` shows a screen of any of the user's organizations, and Back returns here. */
export function useOpenInUnit() {
  const root = useContext(NavigationContainerRefContext);
  const route = useRoute();
  const [error, setError] = useState(null);
  const show = useCallback(
    async (orgId, name, params) => {
      const here = { name: route.name, params: route.params };
      const isCurrent = orgId === useSession.getState().orgId;
      if (isCurrent && name !== "Dashboard") return root.navigate(name, params);
      if (!isCurrent) await switchOrganization(orgId);
      // A switch throws every screen away, and the new ones can be opened only once that has been drawn.
      await new Promise((resolve) => setTimeout(resolve));
      root.reset({ routes: [{ name: "Dashboard" }, ...(name === "Dashboard" ? [] : [here, { name, params }])] });
    },
    [root, route],
  );
  // It stays the same between renders, so that an answer from one organization does not draw every cell again.
  const open = useCallback((...place) => show(...place).catch(setError), [show]);
  return { open, error };
}
