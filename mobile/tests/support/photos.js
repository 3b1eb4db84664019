import { PROTOCOL } from "@benchstock/domain/protocol.js";
import { File } from "expo-file-system";
import { newId } from "../../src/platform/ids";
import { currentEngine } from "../../src/stores/engines";
import { useSession } from "../../src/stores/session";
import { connectTo } from "./network";
import { testSession } from "./render";

export const item = {
  id: newId(),
  version: 1,
  sectionId: newId(),
  nomenclature: "PUMP,FUEL",
  category: "bench_stock",
  unitOfIssue: "EA",
  quantity: 5,
  minLevel: 0,
  niin: null,
  location: "",
  notes: "",
  quantityOut: 0,
  quantityMissing: 0,
};
export const params = { itemId: item.id };

/** What has reached the server since the sign-in. */
export let uploads;

function serve(photos = []) {
  uploads = [];
  const membership = useSession.getState().memberships[0];
  const page = {
    protocol: PROTOCOL,
    cursor: "1",
    now: new Date().toISOString(),
    epoch: "e",
    version: 1,
    outcomes: [],
    journal: { after: 0, reach: 1, bundles: [] },
    organization: { name: "Test Motor Pool" },
    membership,
    items: [item],
    photos,
    sections: [{ id: item.sectionId, version: 1, name: "Main" }],
  };
  connectTo(async (config) => {
    const answer = (data) => ({ status: 200, headers: {}, config, data });
    if (config.url === "/auth/org") return answer({ token: "test-token" });
    if (config.url === "/changes" && config.method === "get") return answer(page);
    if (config.url.startsWith("/photos/")) return answer(new Uint8Array([1, 2, 3]).buffer);
    if (config.url !== "/photos") throw Object.assign(new Error("No signal"), { isAxiosError: true, config });
    const [file] = config.data.getAll("file");
    uploads.push({ type: file.type, uri: file.uri, content: await new File(file.uri).text() });
    return answer({});
  });
}

export async function signIn({ role = "lead", photos } = {}) {
  await useSession.setState(testSession({ role, sectionIds: [item.sectionId] }));
  serve(photos);
  await currentEngine().syncOnce();
}

export const uploaded = () => ({
  id: newId(),
  version: 1,
  itemId: item.id,
  transactionId: null,
  createdAt: new Date().toISOString(),
});
