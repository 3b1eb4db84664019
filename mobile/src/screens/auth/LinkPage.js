import { useTranslation } from "react-i18next";
import { AuthPage } from "../../components/Accounts/AuthPage";
import { Button, Notice } from "../../components/Common";
import { useGoBack } from "../../hooks/useGoBack";

/** The page that a mailed link opens: its action until `outcome` says that it is done, and a way into the app. */
export function LinkPage({ title, message, token, outcome, children }) {
  const { t } = useTranslation();
  const leave = useGoBack();
  if (outcome || !token) {
    return (
      <AuthPage title={title}>
        <Notice tone={outcome ? "good" : "bad"} message={outcome || t("auth.link.incomplete")} />
        <Button label={t("common.continue")} onPress={leave} />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title={title}
      message={message}
      below={<Button variant="secondary" label={t("auth.link.leave")} onPress={leave} />}
    >
      {children}
    </AuthPage>
  );
}
