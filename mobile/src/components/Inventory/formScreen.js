import { componentWithId } from "@benchstock/domain/kits/list.js";
import { can } from "@benchstock/domain/permissions.js";
import { useState } from "react";
import { useView } from "../../hooks/useSnapshot";
import { t } from "../../i18n";
import { MissingPage, NotAllowedPage } from "./NotHere";

const ROWS = {
  item: (view, { itemId }) => view.item(itemId),
  serial: (view, { serialId }) => view.serial(serialId),
  review: (view, { reviewId }) => view.review(reviewId),
  count: (view, { countId }) => view.state.count(countId),
  component: (view, { itemId, componentId }) => componentWithId(view.state.kit(itemId), componentId),
};

/**
 * A screen that shows its `Form` once `isAllowed(view, rows)` and the device has the rows that it `needs`, with those
 * that it `mayTake` if the params give their ids. From then on the form stays, whatever a pull takes away, so that
 * nothing typed is lost. It gets the rows and `{view, params, title, navigation}`. `titleKey` may be a function of
 * the params.
 */
export const formScreen = ({ titleKey, needs = [], mayTake = [], isAllowed, Form }) =>
  function FormScreen({ navigation, route: { params = {} } }) {
    const view = useView();
    const [openedWith, setOpenedWith] = useState(null);
    const title = t(typeof titleKey === "function" ? titleKey(params) : titleKey);
    const named = [...needs, ...mayTake.filter((name) => params[`${name}Id`])];
    const rows = Object.fromEntries(named.map((name) => [name, ROWS[name](view, params)]));
    const hasRows = Object.values(rows).every(Boolean) && view.sections().length > 0;
    if (!openedWith) {
      if (!hasRows || view.isPartlyRead) return <MissingPage title={title} view={view} />;
      if (!isAllowed(view, rows)) return <NotAllowedPage title={title} />;
      setOpenedWith(rows);
    }
    return <Form {...(hasRows ? rows : openedWith)} {...{ view, params, title, navigation }} />;
  };

/** The same for a form about one item, or a review of it, which takes a `right` in the item's section. */
export const itemFormScreen = ({ right, ...screen }) =>
  formScreen({
    needs: ["item"],
    mayTake: ["review"],
    isAllowed: (view, { item }) => can(view.actor, right, item.sectionId),
    ...screen,
  });
