import { useState } from "react";
import { packOwnWork, unpackOwnWork } from "../../actions/unsentWork";
import { Caption, ErrorNotice, Notice, Row, SmallButton } from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { t } from "../../i18n";
import { pickText, saveJson } from "../../platform/files.web";

/** Carries work between two addresses of one server, whose storage a browser keeps apart. */
export function NewAddress() {
  const [loaded, setLoaded] = useState(null);
  const save = useAction(async () => saveJson("benchstock-work.json", await packOwnWork()));
  async function load() {
    const text = await pickText();
    if (text !== null) setLoaded(await unpackOwnWork(text));
  }
  const loading = useAction(load);
  return (
    <>
      <Caption>{t("unsent.address.how")}</Caption>
      <Row wrap gap="sm">
        <SmallButton grows icon="download" label={t("unsent.address.save")} onPress={save.run} />
        <SmallButton grows icon="upload" label={t("unsent.address.load")} onPress={loading.run} />
      </Row>
      {!!loaded?.problem && <Notice tone="bad" message={t(`unsent.address.${loaded.problem}`)} />}
      {loaded?.count >= 0 && <Notice tone="good" message={t("unsent.address.loaded", { count: loaded.count })} />}
      <ErrorNotice error={save.error ?? loading.error} />
    </>
  );
}
