import { createNavigationContainerRef } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ThemeProvider } from "../../src/context/theme";
import { AppNavigator } from "../../src/navigation/AppNavigator";
import { routesOf } from "../../src/navigation/routes";
import { newId } from "../../src/platform/ids";
import { chooseScheme } from "../../src/stores/preferences";
import { stageOf, useSession } from "../../src/stores/session";

export const SERVER = "https://stock.unit.example";

/** A signed-in session: a member of one organization, or of none with `role: null`. */
export function testSession({ role = "admin", sectionIds = [], emailVerified = true } = {}) {
  const user = { id: newId(), email: "test@unit.example", displayName: "Test User", emailVerified };
  const org = { orgId: newId(), orgName: "Test Motor Pool", unitCode: "TEST01" };
  const memberships = role ? [{ id: newId(), userId: user.id, ...org, role, sectionIds, status: "active" }] : [];
  return { server: SERVER, token: "test-token", user, memberships, orgId: role ? org.orgId : null };
}

/** Renders anything inside the app's providers, and lets its first effects settle. */
export async function renderPart(element) {
  render(
    <SafeAreaProvider>
      <ThemeProvider>{element}</ThemeProvider>
    </SafeAreaProvider>,
  );
  await act(async () => {});
}

/** Opens a route in the app's real navigator, over its home screen. Returns the navigation ref. */
export async function renderScreen(name, { params, session, theme } = {}) {
  if (session) await useSession.setState(session);
  if (theme) await chooseScheme(theme);
  const [home, ...others] = routesOf(stageOf(useSession.getState())).map((route) => route.name);
  if (name !== home && !others.includes(name)) throw new Error(`This session has no screen named ${name}.`);
  const routes = [...(name === home ? [] : [{ name: home }]), { name, params }];
  const navigation = createNavigationContainerRef();
  await renderPart(<AppNavigator ref={navigation} linking={undefined} initialState={{ routes }} />);
  return navigation;
}

export async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export async function fill(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await act(async () => fireEvent.changeText(screen.getByLabelText(label), value));
  }
}
