import { useState } from "react";
import { printPoster } from "../../actions/poster";
import { themedStyles } from "../../context/theme";
import { useAction } from "../../hooks/useAction";
import { useIsCramped } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { canShareText, copyText, shareText } from "../../platform/sharing";
import { useSession } from "../../stores/session";
import { radius, space } from "../../styles/tokens";
import { Card, ErrorNotice, Row, SmallButton, Text } from "../Common";

/** An organization's join code, to read out, copy or share. Children go underneath. */
export function JoinCodeCard({ orgName, joinCode, children }) {
  const styles = useStyles();
  const server = useSession((session) => session.server);
  const [copiedCode, setCopiedCode] = useState(null);
  const copy = useAction(async () => {
    if (!(await copyText(joinCode))) throw new Error("The clipboard refused the text.");
    setCopiedCode(joinCode);
  });
  const share = useAction(() => shareText(t("orgs.joinCode.invitation", { orgName, server, joinCode })));
  const poster = useAction(() => printPoster({ orgName, joinCode }));
  const copied = copiedCode === joinCode;
  return (
    <Card title={t("orgs.joinCode.title")}>
      <Text
        testID="join-code"
        variant={useIsCramped() ? "heading" : "display"}
        role={undefined}
        tone="accent"
        center
        selectable
        maxFontSizeMultiplier={1.1}
        style={styles.code}
      >
        {joinCode}
      </Text>
      <Text tone="quiet">{t("orgs.joinCode.explanation")}</Text>
      <ErrorNotice error={copy.error ?? share.error ?? poster.error} />
      <Row wrap gap="sm">
        <SmallButton
          icon={copied ? "check" : "copy"}
          label={t(copied ? "orgs.joinCode.copied" : "orgs.joinCode.copy")}
          onPress={copy.run}
          grows
        />
        {canShareText && <SmallButton icon="share-2" label={t("orgs.joinCode.share")} onPress={share.run} grows />}
        <SmallButton icon="printer" label={t("device.poster.print")} onPress={poster.run} grows />
      </Row>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  code: {
    letterSpacing: 3,
    paddingVertical: space.gutter,
    borderRadius: radius.control,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
}));
