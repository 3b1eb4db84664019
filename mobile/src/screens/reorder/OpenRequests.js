import { canSomewhere } from "@benchstock/domain/permissions.js";
import { useNavigation } from "@react-navigation/native";
import { ListPage } from "../../components/Common";
import { LeadActions, OwnAction } from "../../components/Requests/RequestActions";
import { RequestRow } from "../../components/Requests/RequestRow";
import { useRequestDialogs } from "../../components/Requests/useRequestDialogs";
import { t } from "../../i18n";
import { listRequests } from "../../queries/requests";

export function OpenRequests({ view, sectionIds, page, header }) {
  const { navigate } = useNavigation();
  const { onAsk, dialog } = useRequestDialogs(view);
  const requests = listRequests(view, sectionIds);
  const renderItem = ({ item: request }) => (
    <RequestRow {...{ view, request }} action={<OwnAction {...{ view, request, onAsk }} />}>
      <LeadActions {...{ view, request, onAsk }} />
    </RequestRow>
  );
  const actions = [
    canSomewhere(view.actor, "request") && {
      icon: "plus",
      label: t("requests.new"),
      onPress: () => navigate("Request"),
    },
  ];
  return (
    <ListPage {...page} data={requests} renderItem={renderItem} actions={actions}>
      {header(t("requests.open", { count: requests.length }))}
      {dialog}
    </ListPage>
  );
}
