import { usePreventRemoveContext } from "@react-navigation/native";
import { AuthPage } from "../components/Accounts/AuthPage";
import { Button } from "../components/Common";
import { t } from "../i18n";
import { useSession } from "../stores/session";

/** An ended session keeps its stack of screens for the sake of a form that holds input. This covers all the others. */
export function OnlyOpenForms({ route, navigation, children }) {
  const hasEnded = useSession((session) => session.ended);
  const { preventedRoutes } = usePreventRemoveContext();
  const isOpenForm = ({ key }) => preventedRoutes[key]?.preventRemove;
  const { routes } = navigation.getState();
  const formAt = routes.findLastIndex(isOpenForm);
  if (!hasEnded || formAt < 0 || isOpenForm(route)) return children;
  return (
    <AuthPage title={t("auth.ended.title")} message={t("auth.ended.message")}>
      <Button label={t("auth.ended.action")} onPress={() => navigation.pop(routes.length - 1 - formAt)} />
    </AuthPage>
  );
}
