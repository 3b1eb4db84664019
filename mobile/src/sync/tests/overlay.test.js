import { parseChange } from "@benchstock/domain/changes/index.js";
import { backendForFile } from "../../../../backend/tests/support/backend.js";
import { issue } from "../../../../backend/tests/support/changes.js";
import { newUnit } from "../../../../backend/tests/support/unit.js";
import { createOverlayKeeper } from "../overlay.js";
import { createTables } from "../tables.js";

const backend = backendForFile();

test("an accepted change waits for a row that is on a later page, and holds up no other", async () => {
  const unit = await newUnit(backend);
  const [{ serials, ...meter }, nut] = [await unit.addSerialized(["S1"]), await unit.addItem({ quantity: 5 })];
  const now = { occurredAt: new Date().toISOString() };
  const entries = [issue(meter, serials[0], now), issue(nut, 2, now)].map((change, at) => ({
    change: parseChange(change),
    outcome: { status: 201, version: 100 + at },
  }));
  const tables = createTables();
  const stateNow = () => createOverlayKeeper(unit.lead.member)(tables, undefined, entries).state;

  tables.merge({ items: [meter, nut] });
  expect(stateNow().item(nut.id).quantity).toBe(3);
  tables.merge({ serials });
  expect(stateNow().serial(serials[0].id).status).toBe("issued");
});
