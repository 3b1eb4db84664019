import { subjectsOfChange } from "@benchstock/domain/changes/index.js";
import { useState } from "react";
import { Button, Caption, Dialog, ErrorNotice, Fill, Row, Text } from "../../components/Common";
import { SignaturePad } from "../../components/Handovers/Signature";
import { t } from "../../i18n";
import { describeLineOfList } from "../../utils/handovers";

/** What is being signed for scrolls, and the pad does not, so that a stroke never moves the page. */
export function SignDialog({ view, signing: { name, changes }, confirm, onClose }) {
  const [path, setPath] = useState("");
  const count = changes.length;
  const footer = (
    <>
      <SignaturePad label={t("counter.sign.pad")} path={path} onChange={setPath} />
      <ErrorNotice error={confirm.error} />
      <Row gap="sm">
        <Button variant="secondary" label={t("counter.sign.clear")} disabled={!path} onPress={() => setPath("")} />
        <Button
          icon="check"
          label={t("counter.sign.confirm")}
          disabled={!path}
          style={{ flex: 1 }}
          onPress={() => confirm.run({ name, path })}
        />
      </Row>
    </>
  );
  return (
    <Dialog title={t("counter.sign.title", { name, count })} onClose={onClose} footer={footer} isFooterTall>
      {changes.map((change, at) => (
        <Row key={change.clientId} gap="sm" style={{ alignItems: "flex-start" }}>
          <Fill>
            <Text variant="small">{describeLineOfList(change, subjectsOfChange(view.state, change)[0])}</Text>
          </Fill>
          {count > 1 && <Caption>{t("counter.sign.numbered", { number: at + 1, count })}</Caption>}
        </Row>
      ))}
    </Dialog>
  );
}
