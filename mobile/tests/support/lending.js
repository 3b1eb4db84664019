import { screen } from "@testing-library/react-native";
import { newId } from "../../src/platform/ids";

/** What other people do with tools, and what the server then holds. */
export function lendingWith(standIn) {
  const admin = () => standIn.as(standIn.unit.admin);
  const move = (type, item, toFrom, fields) =>
    admin().post("/transactions", {
      clientId: newId(),
      itemId: item.id,
      type,
      quantity: 1,
      toFrom,
      jobRef: "WO-1",
      ...fields,
    });
  return {
    admin,
    addTool: (fields) => standIn.addItem({ nomenclature: "WRENCH", category: "tool", quantity: 5, ...fields }),
    async addSerials(...numbers) {
      const item = await standIn.addItem({ nomenclature: "MULTIMETER", category: "serialized" });
      const serials = [];
      for (const serialNumber of numbers)
        serials.push(await admin().post(`/items/${item.id}/serials`, { serialNumber }));
      return [item, ...serials];
    },
    lend: (...movement) => move("issue", ...movement),
    takeBack: (...movement) => move("turn_in", ...movement),
    /** `[on hand, out, lost or broken]` */
    async stockOf({ id }) {
      const { quantity, quantityOut, quantityMissing } = await admin().get(`/items/${id}`);
      return [quantity, quantityOut, quantityMissing];
    },
    linesOf: async ({ id }, type) => (await admin().get("/transactions", { params: { item: id, type } })).transactions,
  };
}

export const expectShown = async (text) => expect((await screen.findAllByText(text))[0]).toBeVisible();
