import { leadsDevice } from "@benchstock/domain/sharedDevices.js";
import { useState } from "react";
import { removeClerk } from "../../actions/sharedDevice";
import {
  Button,
  Card,
  ConfirmDialog,
  Fact,
  IconButton,
  Initial,
  ListRow,
  Notice,
  Page,
  Text,
  ThemeSwitch,
} from "../../components/Common";
import { FreeSpaceButton } from "../../components/Sync/FreeSpaceButton";
import { useLocalPhotos, isWaiting } from "../../hooks/useLocalPhotos";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { nameOf, useMembership, useSession } from "../../stores/session";
import { canUnlock, lockDevice } from "../../stores/sharedDevice";
import { inNameOrder } from "./ClerkNames";
import { StopSharingButton } from "./StopSharingButton";

function RemoveQuestion({ clerk: { user, name }, onClose }) {
  const unsent = [...useView().pending, ...useLocalPhotos().filter(isWaiting)];
  const count = unsent.filter(({ author }) => author.userId === user.id).length;
  return (
    <ConfirmDialog
      danger
      title={t("shared.remove.question", { name })}
      message={t("shared.remove.consequence")}
      confirmLabel={t("shared.remove.confirm")}
      onConfirm={() => removeClerk(user.id).then(onClose)}
      onCancel={onClose}
    >
      {count > 0 && <Notice tone="caution" message={t("shared.remove.unsent", { count })} />}
    </ConfirmDialog>
  );
}

/** Profile on a shared device, which has nothing of the account. */
export function ClerkProfile() {
  const { user, shared } = useSession();
  const membership = useMembership();
  const [removing, setRemoving] = useState(null);
  if (!user || !shared) return null;
  const isLead = leadsDevice(membership);
  return (
    <Page title={t("common.profile")}>
      <Card title={nameOf(user)}>
        <Fact label={membership.unitCode}>{membership.orgName}</Fact>
        <Fact label={t("shared.roleHere")}>{t(`common.roles.${membership.role}`)}</Fact>
        <Text tone="quiet">{t("shared.noAccount")}</Text>
        <Button icon="lock" label={t("shared.switch")} onPress={lockDevice} />
      </Card>
      <Card title={t("shared.clerksOn", { name: shared.deviceName })}>
        {inNameOrder(shared.clerks).map((clerk) => (
          <ListRow
            key={clerk.user.id}
            variant="bare"
            leading={<Initial name={clerk.name} />}
            title={clerk.name}
            subtitle={canUnlock(clerk) ? t(`common.roles.${clerk.membership.role}`) : t("shared.mustSignIn")}
            action={
              (isLead || clerk.user.id === user.id) && (
                <IconButton
                  plain
                  icon="user-minus"
                  tone="bad"
                  label={t("shared.remove.action", { name: clerk.name })}
                  onPress={() => setRemoving(clerk)}
                />
              )
            }
          />
        ))}
      </Card>
      <Card title={t("common.theme.label")}>
        <ThemeSwitch hideLabel />
      </Card>
      <FreeSpaceButton />
      {isLead && <StopSharingButton />}
      {removing && <RemoveQuestion clerk={removing} onClose={() => setRemoving(null)} />}
    </Page>
  );
}
