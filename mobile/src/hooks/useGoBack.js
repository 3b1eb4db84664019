import { useNavigation } from "@react-navigation/native";
import { usePane } from "./usePane";

/** Leaves the screen, or closes its pane. With nothing beneath it, that leads to the first screen that the session allows. */
export function useGoBack() {
  const navigation = useNavigation();
  const pane = usePane();
  return () => {
    if (pane) pane.onClose();
    else if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  };
}
