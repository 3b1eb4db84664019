import { readCursor } from "../services/changes/cursor.js";
import { backendForFile } from "./support/backend.js";
import { issue } from "./support/changes.js";
import { newUnit } from "./support/unit.js";

const backend = backendForFile();

test("held pulls at different cursors each get just their own news, and all end at one cursor though writes go on", async () => {
  const unit = await newUnit(backend);
  const item = await unit.addItem({ quantity: 100_000 });
  const { writer, news } = backend.services;
  const issued = [];
  const write = async () => issued.push(...(await writer.apply(unit.admin.member, [issue(item, 1)])));
  const positions = [];
  for (let count = 0; count < 12; count++) {
    positions.unshift(readCursor((await unit.admin.get("/changes").expect(200)).body.cursor));
    await write();
  }

  let isAnswered = false;
  const held = positions.map((position) => news.hold(unit.organization.id, position, 25_000).page);
  const answering = Promise.all(held).finally(() => (isAnswered = true));
  while (!isAnswered) await write();
  const pages = await answering;

  expect(new Set(pages.map(({ cursor }) => cursor)).size).toBe(1);
  for (const [at, { rows, journal, version, isKnown }] of pages.entries()) {
    const after = positions[at].version;
    const due = issued.filter((outcome) => outcome.version > after && outcome.version <= version);
    expect(rows.transactions.map(({ id }) => id)).toEqual(due.map(({ clientId }) => clientId));
    expect(rows.items).toMatchObject([{ id: item.id, version }]);
    expect([isKnown, journal.after, journal.bundles[0].from]).toEqual([true, after, after + 1]);
  }
});
