import { can } from "@benchstock/domain/permissions.js";
import { t } from "../../../i18n";

export const placeOf = ({ membership, section }) => `${membership.orgName}, ${section.name}`;

/** A transfer joins only stock of the same unit and category, and stays within its organization. */
const canTransfer = ({ need, source }) =>
  need.membership === source.membership &&
  need.unitOfIssue === source.unitOfIssue &&
  need.category === source.category &&
  [need, source].every(({ membership, section }) => can(membership, "manageItems", section.id));

/** The `label` and `onPress` that open a match's filled-in transfer, if the user can make it. */
export function transferOf(match, onOpen) {
  if (!canTransfer(match)) return null;
  const { need, source, covers } = match;
  const params = { itemId: source.itemId, toSectionId: need.section.id, toItemId: need.itemId, quantity: covers };
  return {
    label: t("excess.transfer", { name: need.nomenclature, from: source.section.name, to: need.section.name }),
    onPress: () => onOpen(need.membership.orgId, "Transfer", params),
  };
}

/** The `label` and `onPress` that open the item on one side of a match. */
export const openingOf = (place, name, onOpen) => ({
  label: t("excess.open", { name, place: placeOf(place) }),
  onPress: () => onOpen(place.membership.orgId, "ItemDetail", { itemId: place.itemId }),
});
