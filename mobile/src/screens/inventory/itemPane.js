import { ItemDetailScreen } from "./ItemDetailScreen";

/** Item Detail, for the side of a table. */
export const itemPane = ({ itemId, serialId }) => <ItemDetailScreen route={{ params: { itemId, serialId } }} />;
