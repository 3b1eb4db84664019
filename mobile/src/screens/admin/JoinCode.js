import { useState } from "react";
import { regenerateJoinCode } from "../../actions/admin";
import { JoinCodeCard } from "../../components/Cards/JoinCodeCard";
import { Button, ConfirmDialog } from "../../components/Common";
import { t } from "../../i18n";

/** The join code, with the button that replaces it. `reload` fetches the code anew. */
export function JoinCode({ orgName, joinCode: loadedCode, reload }) {
  // The question goes once its code is dead: also when another admin replaced it, or the answer was lost.
  const [askedAbout, ask] = useState(null);
  // The answer names the new code, which shows even if the reload fails.
  const [replacement, setReplacement] = useState(null);
  const joinCode = replacement?.of === loadedCode ? replacement.joinCode : loadedCode;
  async function regenerate() {
    const answer = await regenerateJoinCode().finally(reload);
    setReplacement({ of: loadedCode, joinCode: answer.joinCode });
  }
  return (
    <JoinCodeCard orgName={orgName} joinCode={joinCode}>
      <Button
        compact
        variant="plain"
        icon="refresh-cw"
        label={t("admin.joinCode.regenerate")}
        onPress={() => ask(joinCode)}
      />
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
