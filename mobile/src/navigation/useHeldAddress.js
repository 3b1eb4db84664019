import { getStateFromPath } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { Linking } from "react-native";

const ORIGIN = /^(benchstock:\/\/|https?:\/\/[^/]+)/;

/** Opens the address that the app was started on, if that had to wait for a sign-in and an organization. */
export function useHeldAddress(stage, { routes, linking }, navigation) {
  const [address] = useState(() => stage !== "member" && Linking.getInitialURL());
  const isHeld = useRef(!!address);
  useEffect(() => {
    if (stage !== "member" || !isHeld.current) return;
    isHeld.current = false;
    address.then((url) => {
      const asked = url && getStateFromPath(url.replace(ORIGIN, ""), linking.config)?.routes.at(-1);
      const hadToWait = routes.some(({ name, stages }) => name === asked?.name && !stages);
      if (hadToWait) navigation.navigate(asked.name, asked.params);
    });
  }, [stage, address, routes, linking, navigation]);
}
