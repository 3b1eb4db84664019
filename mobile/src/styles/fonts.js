import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";
import Feather from "@expo/vector-icons/Feather";
import { fonts } from "./tokens";

export const fontFiles = {
  [fonts.body]: Nunito_600SemiBold,
  [fonts.strong]: Nunito_800ExtraBold,
  [fonts.heavy]: Nunito_900Black,
  ...Feather.font,
};
