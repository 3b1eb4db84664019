import { useCallback } from "react";
import { checkLink } from "../../actions/accounts";
import { AuthPage } from "../../components/Accounts/AuthPage";
import { Button, Notice } from "../../components/Common";
import { useGoBack } from "../../hooks/useGoBack";
import { useLoad } from "../../hooks/useLoad";
import { t } from "../../i18n";

/** Why a link cannot work, in words. A check that gets no answer holds nobody up: using the link checks it again. */
function useLinkFault(kind, token) {
  const { error } = useLoad(useCallback(async () => token && checkLink({ kind, token }), [kind, token]));
  return token ? error?.details?.token : t("auth.link.incomplete");
}

/** The page that a mailed link opens: its action until `outcome` says that it is done, and a way into the app. */
export function LinkPage({ kind, title, message, token, outcome, children }) {
  const leave = useGoBack();
  const fault = useLinkFault(kind, token);
  if (outcome || fault) {
    return (
      <AuthPage title={title}>
        <Notice tone={outcome ? "good" : "bad"} message={outcome || fault} />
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
