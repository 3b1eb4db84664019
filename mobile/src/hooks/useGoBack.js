import { useNavigation } from "@react-navigation/native";

/** Leaves the screen. With nothing beneath it, that leads to the first screen that the session allows. */
export function useGoBack() {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(navigation.getState().routeNames[0]);
  };
}
