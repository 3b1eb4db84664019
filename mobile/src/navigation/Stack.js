import { createNativeStackNavigator } from "@react-navigation/native-stack";

export const Stack = createNativeStackNavigator();
export const screenOptions = { headerShown: false, animation: "slide_from_right" };
