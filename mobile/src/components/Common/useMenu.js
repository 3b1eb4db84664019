import { useContext } from "react";
import { ShellContext } from "../../context/shell";
import { useMembership } from "../../stores/session";

const OF_THE_SHOP = ["Dashboard", "Inventory", "Counter", "Transactions", "SignedOut", "Counts"];

/** Where each role goes every day. With More, that is 7 entries for a maintainer and 9 for a lead or an admin. */
const DAILY_PLACES = {
  maintainer: OF_THE_SHOP,
  lead: [...OF_THE_SHOP, "Reorder", "Sheets"],
  admin: [...OF_THE_SHOP, "Reorder", "Admin"],
  viewer: [...OF_THE_SHOP, "Sheets", "Overview"],
};

/** The places that the role may go, as the `daily` ones and those behind `more`; and `open(name)`. */
export function useMenu(navigation) {
  const membership = useMembership();
  const places = useContext(ShellContext).places.filter(({ menu }) => menu.visible?.(membership) ?? true);
  const isDaily = ({ name }) => DAILY_PLACES[membership?.role]?.includes(name) ?? true;

  // A place sits directly on the home screen, so that hopping between places never piles up screens.
  function open(name) {
    const state = navigation.getState();
    const [home] = state.routes;
    if (state.routes.at(-1).name === name) return;
    const routes = home.name === name ? [home] : [home, { name }];
    // A stack with a new key would replace the browser's entry, and its Back would then leave the app.
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  }
  return { daily: places.filter(isDaily), more: places.filter((place) => !isDaily(place)), open };
}

/** The badges of some places, for the entry that hides them. */
export const Badges = ({ places }) => places.map(({ name, menu: { Badge } }) => Badge && <Badge key={name} />);
