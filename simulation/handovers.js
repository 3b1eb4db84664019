import assert from "node:assert/strict";
import { v7 as uuid } from "uuid";
import { HOLDERS } from "./custodyIntentions.js";

function linesOf({ random }, view) {
  const common = { kind: "transaction", type: "issue", handoverId: uuid(), toFrom: random.pick(HOLDERS) };
  const isPlain = ({ category, quantity }) => category !== "serialized" && quantity >= 1;
  return view
    .findItems()
    .filter((item) => isPlain(item) && random.chance(0.7))
    .map(({ id }) => ({ ...common, clientId: uuid(), itemId: id, quantity: 1, jobRef: "WO-2" }));
}

const signatureOf = (lines) => ({
  ...{ kind: "handover.sign", clientId: uuid(), handoverId: lines[0].handoverId, name: lines[0].toFrom },
  ...{ path: "M1 1L9 9", lineIds: lines.map(({ clientId }) => clientId) },
});

/** People hand over several things at once, and the app often dies while it stores them. */
export function joinHandovers(world) {
  const handovers = [];

  return {
    async act(device) {
      const lines = linesOf(world, device.phone.view());
      if (!lines.length) return;
      if (lines.length === 1 || world.random.chance(0.5)) lines.push(signatureOf(lines));
      const { life } = device;
      if (world.random.chance(0.4)) device.crashAfter(world.random.between(0, lines.length + 2));
      const isStored = await device.confirmTogether(lines);
      const pendingIds = new Set(device.phone.view().pending.map(({ change }) => change.clientId));
      const waiting = lines.filter(({ clientId }) => pendingIds.has(clientId));
      assert.equal(waiting.length, isStored ? lines.length : 0, "part of a handover was stored");
      if (life.isOver) world.count("handovers cut short by a crash");
      // The list outlives the app, so the same lines may be confirmed again.
      const isRetried = !isStored && world.random.chance(0.5) && (await device.confirmTogether(lines));
      handovers.push({ device, lines, isStored: isStored || isRetried });
    },

    check() {
      const statusOf = world.server.sqlite.prepare("select status from outcomes where clientId = ?").pluck();
      for (const { lines, isStored } of handovers.filter(({ device }) => world.devices.includes(device))) {
        const statuses = lines.map(({ clientId }) => statusOf.get(clientId)).filter(Boolean);
        assert.equal(statuses.length, isStored ? lines.length : 0, "part of a handover reached the server");
        if (statuses.includes(201) && statuses.includes(409)) world.count("handovers with a line refused alone");
      }
    },
  };
}
