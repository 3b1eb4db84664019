export const stackOptions = { screenOptions: { headerShown: false, animation: "slide_from_right" } };
