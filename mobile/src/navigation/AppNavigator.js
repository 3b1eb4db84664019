import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { TapShield } from "../components/Common";
import { Confirmation } from "../components/Loans/Confirmation";
import { SwitchButton } from "../components/Shared/SwitchButton";
import { SyncBanner } from "../components/Sync/SyncBanner";
import { SyncButton } from "../components/Sync/SyncButton";
import { ShellContext } from "../context/shell";
import { useColors } from "../context/theme";
import { usePolling } from "../hooks/usePolling";
import { i18n } from "../i18n";
import { idle } from "../platform/idle";
import { refreshStatus, stageOf, useSession } from "../stores/session";
import { useHasUnsavedInput } from "../stores/unsavedInput";
import { IdleWatch } from "./IdleWatch";
import { OnlyOpenForms } from "./OnlyOpenForms";
import { routesOf } from "./routes";
import { screenOptions, Stack } from "./Stack";
import { useHeldAddress } from "./useHeldAddress";
import { WindowLayout } from "./WindowLayout";

const STATUS_INTERVAL_MS = 30_000;
const refreshStatusWhenIdle = () => idle().then(refreshStatus);
const layout = (props) => <WindowLayout {...props} />;
const screenLayout = (screen) => <OnlyOpenForms {...screen} />;

function describeStage(stage, isShared) {
  const routes = routesOf(stage, isShared);
  const screens = Object.fromEntries(routes.map(({ name, path }) => [name, path]));
  return {
    routes,
    // Naming the home screen puts it beneath any bookmarked address.
    linking: { prefixes: ["benchstock://"], config: { initialRouteName: routes[0].name, screens } },
    shell: {
      places: routes.filter((route) => route.menu).sort((a, b) => a.menu.order - b.menu.order),
      ...(stage === "member" && { StatusBanner: SyncBanner, StatusButton: SyncButton, Confirmation }),
      PersonButton: isShared && SwitchButton,
    },
  };
}

function useNavigationTheme() {
  const { scheme, page, card, primary } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === "dark",
      colors: { ...DefaultTheme.colors, background: page, card, primary },
    }),
    [scheme, page, card, primary],
  );
}

/** The one stack. Props go to the NavigationContainer. */
export function AppNavigator({ ref, ...props }) {
  const hasUnsavedInput = useHasUnsavedInput(useSession((session) => session.ended));
  const stage = useSession((session) => stageOf(session, hasUnsavedInput));
  // When these change every screen is thrown away, so that none carries one organization's data into another.
  const userScope = useSession((session) => `${stage} ${session.user?.id}`);
  const scope = useSession((session) => `${userScope} ${session.orgId}`);
  const scopeOf = ({ name, outlivesSession, outlivesSwitch }) =>
    outlivesSession ? name : outlivesSwitch ? userScope : scope;
  const isShared = useSession((session) => !!session.shared);
  const { routes, linking, shell } = useMemo(() => describeStage(stage, isShared), [stage, isShared]);
  const ownRef = useNavigationContainerRef();
  const navigation = ref ?? ownRef;
  useHeldAddress(stage, { routes, linking }, navigation);
  const { t } = useTranslation("translation", { i18n });
  const formatter = (options) => [options?.title, t("common.brand")].filter(Boolean).join(" · ");
  usePolling(refreshStatusWhenIdle, STATUS_INTERVAL_MS, stage !== "signedOut");
  return (
    <ShellContext value={shell}>
      <TapShield>
        <IdleWatch>
          <NavigationContainer
            ref={navigation}
            linking={linking}
            direction={i18n.dir()}
            theme={useNavigationTheme()}
            documentTitle={{ formatter }}
            {...props}
          >
            <Stack.Navigator {...{ layout, screenLayout, screenOptions }}>
              {routes.map((route) => (
                <Stack.Screen
                  key={route.name}
                  name={route.name}
                  getComponent={route.getComponent}
                  navigationKey={scopeOf(route)}
                />
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </IdleWatch>
      </TapShield>
    </ShellContext>
  );
}
