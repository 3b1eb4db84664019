import { useState } from "react";
import { useTranslation } from "react-i18next";
import { regenerateJoinCode } from "../../actions/admin";
import { JoinCodeCard } from "../../components/Cards/JoinCodeCard";
import { Button, ConfirmDialog } from "../../components/Common";

/** The join code, with the button that replaces it. `reload` fetches the code anew. */
export function JoinCode({ orgName, joinCode, reload }) {
  const { t } = useTranslation();
  // The question goes once its code is dead: also when another admin replaced it, or the answer was lost.
  const [askedAbout, ask] = useState(null);
  const [deadCode, setDeadCode] = useState(null);
  async function regenerate() {
    await regenerateJoinCode().finally(reload);
    setDeadCode(joinCode);
  }
  if (joinCode === deadCode) return null;
  return (
    <JoinCodeCard orgName={orgName} joinCode={joinCode}>
      <Button variant="plain" icon="refresh-cw" label={t("admin.joinCode.regenerate")} onPress={() => ask(joinCode)} />
      <ConfirmDialog
        visible={askedAbout === joinCode}
        title={t("admin.joinCode.question")}
        message={t("admin.joinCode.consequence")}
        confirmLabel={t("admin.joinCode.confirm")}
        onConfirm={regenerate}
        onCancel={() => ask(null)}
      />
    </JoinCodeCard>
  );
}
