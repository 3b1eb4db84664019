import { useContext } from "react";
import { ShellContext } from "../../context/shell";
import { useMembership } from "../../stores/session";

/** The places that the role may go, and `open(name)`. */
export function useMenu(navigation) {
  const membership = useMembership();
  const places = useContext(ShellContext).places.filter(({ menu }) => menu.visible?.(membership) ?? true);

  // A place sits directly on the home screen, so that hopping between places never piles up screens.
  function open(name) {
    const { routes } = navigation.getState();
    const [home] = routes;
    if (routes[routes.length - 1].name === name) return;
    navigation.reset({ routes: home.name === name ? [home] : [home, { name }] });
  }
  return { places, open };
}
