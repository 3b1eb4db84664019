import { useNavigation } from "@react-navigation/native";
import { Initial, ListRow, Pill, Text } from "../../components/Common";
import { useIsCramped } from "../../hooks/useWindowKind";
import { t } from "../../i18n";
import { useSession } from "../../stores/session";
import { formatAge } from "../../utils/dates";
import { joinFacts } from "../../utils/quantities";
import { worksInSections } from "./rights";

export function MemberRow({ member, sections, variant }) {
  const { navigate } = useNavigation();
  const isSelf = useSession((session) => session.user?.id === member.userId);
  const { id, displayName, email, role, status, sectionIds, createdAt } = member;
  const isCramped = useIsCramped();
  const isWaiting = status === "pending";
  const names = sections.filter((section) => sectionIds.includes(section.id)).map(({ name }) => name);
  const reach = worksInSections(role) && (names.join(", ") || t("admin.members.noSection"));
  return (
    <ListRow
      variant={variant}
      leading={!isCramped && <Initial name={displayName} />}
      title={isSelf ? t("admin.members.you", { name: displayName }) : displayName}
      subtitle={email}
      onPress={() => navigate("Member", { memberId: id })}
    >
      {isWaiting ? (
        <Pill tone="caution" icon="clock" label={t("admin.members.asked", { age: formatAge(createdAt) })} />
      ) : (
        <Text variant="tag" tone="accent">
          {joinFacts(t(`common.roles.${role}`), reach)}
        </Text>
      )}
    </ListRow>
  );
}
