import { useState } from "react";
import { protectStorage } from "../../actions/device";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { Button, Dialog, ErrorNotice, Notice, Text } from "../Common";

const ADVICE = ["send", "meanwhile", "install"];

/** How to make safe the unsent work that a browser may erase. */
export function ErasureDialog({ onClose }) {
  const [wasRefused, setWasRefused] = useState(false);
  const ask = useAction(async () => ((await protectStorage()) ? onClose() : setWasRefused(true)));
  const footer = (
    <>
      {wasRefused && <Notice tone="caution" message={t("device.erasure.refused")} />}
      <ErrorNotice error={ask.error} />
      <Button icon="shield" label={t("device.erasure.ask")} onPress={ask.run} />
    </>
  );
  return (
    <Dialog title={t("device.erasure.title")} onClose={onClose} footer={footer}>
      <Text tone="quiet">{t("device.erasure.why")}</Text>
      {ADVICE.map((name) => (
        <Text key={name}>
          <Text variant="label">{t(`device.erasure.${name}.lead`)}</Text> {t(`device.erasure.${name}.how`)}
        </Text>
      ))}
    </Dialog>
  );
}
