import { OnlyOpenForms } from "./OnlyOpenForms";

export const stackOptions = {
  screenOptions: { headerShown: false, animation: "slide_from_right" },
  screenLayout: (screen) => <OnlyOpenForms {...screen} />,
};
