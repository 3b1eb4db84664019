import jwt from "jsonwebtoken";
import { Refusal } from "#domain/errors.js";
import { inTransaction } from "../backend/database/connection.js";
import { readCursor } from "../backend/services/changes/cursor.js";
import { organizationToken, startSession } from "../backend/services/sessions.js";
import { startClerkSession } from "../backend/services/sharedDevices.js";
import { ApiError } from "../mobile/src/services/client.js";
import { createDeviceClock } from "./clocks.js";
import { stored } from "./copies.js";
import { unreliableAdapter } from "./network.js";
import { memoryStorage, openPhone, openTablet } from "./phone.js";
import { checkHeldIsShown, checkScreen } from "./screen.js";

class Crash extends Error {}

/**
 * One person's phone or, with several `people`, a shared device. `member` is whoever is at its screen. Its stored values
 * outlive the app, which can crash before any write.
 */
export function createDevice(world, ...people) {
  const isShared = people.length > 1;
  const clerks = people.map(({ member, token }) => ({ member, token: isShared ? null : token }));
  let [person] = clerks;
  let writesUntilCrash = Infinity;

  async function launch() {
    const life = { isOver: false };
    const storage = memoryStorage(device.values, () => {
      life.isOver ||= writesUntilCrash-- === 0;
      if (life.isOver) throw new Crash();
    });
    const send = unreliableAdapter(world, () => life.isOver || device.isOffline);
    async function adapter(config) {
      const answer = await send(config);
      if (answer.data) world.photos.noteAcknowledged(answer.data);
      return answer;
    }
    const parts = { server: world.server.url, storage, adapter, clock: device.clock };
    const phone = isShared
      ? openTablet({ ...parts, clerks, identity: person.member })
      : openPhone({ ...parts, person });
    Object.assign(device, { life, phone });
    phone.subscribe(({ view }) => life.isOver || world.watch(() => checkScreen(world, device, view)));
    await phone.refresh();
    await world.photos.opened(device);
  }

  /** Runs something in the app, and starts the app again if it crashed. Resolves to whether it succeeded. */
  async function attempt(work) {
    const { life, phone } = device;
    const isExpected = (error) =>
      [Crash, Refusal, ApiError].some((kind) => error instanceof kind) || error.status >= 500;
    const succeeded = await work(phone).then(
      () => true,
      (error) => (isExpected(error) ? false : Promise.reject(error)),
    );
    if (life.isOver && life === device.life) {
      world.count("crashes");
      writesUntilCrash = Infinity;
      await launch();
    }
    return succeeded;
  }

  async function submit(phone, changes) {
    // The screen changes before the save resolves, and is checked at that moment.
    device.confirming = changes;
    for (const change of changes) {
      world.changes.set(change.clientId, change);
      world.authorIds.set(change.clientId, person.member.userId);
    }
    await phone.submit(...changes).finally(() => (device.confirming = []));
    device.confirmed.push(...changes);
    for (const change of changes) device.confirmedAt.set(change, device.clock.moment(phone.view().lastSync));
  }

  function noteRound() {
    const { cursor } = stored(device, "cursor");
    device.lastRound = cursor && {
      sqlite: world.server.databaseKnowing([cursor]),
      version: readCursor(cursor).version,
    };
    if (cursor) world.watch(() => checkHeldIsShown(world, device));
  }

  async function signIn(clerk) {
    const { services, unit } = world.server;
    const { userId, orgId } = clerk.member;
    const { sid } = jwt.decode(await inTransaction(services.db, (trx) => startSession(services, trx, userId)));
    const asking = isShared
      ? startClerkSession(services, { sessionId: sid, userId }, { orgId, deviceId: unit.deviceId }).then(
          ({ token }) => token,
        )
      : organizationToken(services, sid, orgId);
    clerk.token = await asking.catch(() => clerk.token);
    if (isShared) device.phone.actAs(person.member);
  }

  const device = {
    isShared,
    clerks,
    member: person.member,
    values: new Map(),
    clock: createDeviceClock(world),
    confirming: [],
    confirmed: [],
    confirmedAt: new Map(),
    hasPulled: new Map(),
    dropped: new Set(),
    isOffline: false,
    isSyncing: false,
    launch,
    attempt,
    crashAfter: (writes) => (writesUntilCrash = writes),

    confirm: (change) => attempt((phone) => world.photos.confirm(device, change, () => submit(phone, [change]))),
    confirmTogether: (changes) => attempt((phone) => submit(phone, changes)),

    /** As the app does at a sign-out or a removal. */
    clearCaches: () => attempt((phone) => phone.clearCache().then(() => world.photos.clearCache(device))),

    async sync() {
      if (device.isSyncing) return;
      device.isSyncing = true;
      await attempt((phone) => phone.syncOnce().then(noteRound));
      if (device.phone.snapshot().error?.code === "not_a_member") await device.clearCaches();
      await world.photos.sync(device);
      device.isSyncing = false;
    },

    /** Whoever is at the screen. */
    signIn: () => signIn(person),
    async signEveryoneIn() {
      for (const clerk of clerks) await signIn(clerk);
    },

    switchTo(clerk) {
      person = clerk;
      device.member = clerk.member;
      device.phone.actAs(clerk.member);
    },
  };
  return device;
}
