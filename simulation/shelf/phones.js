/** The app's own sync engine on each person's phone, with a clock that may be wrong and a signal that comes and goes. */
import assert from "node:assert/strict";
import { v7 as uuid } from "uuid";
import { Refusal } from "#domain/errors.js";
import { pull } from "../../backend/services/changes/pull.js";
import { push } from "../../backend/services/changes/push.js";
import { readJournal } from "../../backend/services/journal/devices.js";
import { callerOf } from "../../backend/services/sessions.js";
import { openPhone } from "../phone.js";

const MINUTE = 60_000;
const CLOCK_ERRORS = [
  [5, 0],
  [1, -3 * MINUTE],
  [1, 5 * MINUTE],
  [1, -120 * MINUTE],
  [1, 27 * 365 * 24 * 60 * MINUTE],
];

const copyOf = (value) => JSON.parse(JSON.stringify(value));
class NoSignal extends Error {
  status = 0;
}

/** Calls what the routes call. HTTP would take most of a run's time, and the other simulation has it. */
function transportOf(day, device) {
  const { services } = day.server;
  async function call(service, request) {
    const answer = await service(services, await callerOf(services, device.person.token), {
      ...copyOf(request),
      isApp: true,
    });
    if (!day.isCalm && day.random.chance(0.05)) throw new NoSignal();
    return copyOf(answer);
  }
  return {
    push: (batch) => call(push, batch),
    readJournal: (request) => call(readJournal, request),
    pull: async (request) => (await call(pull, { unanswered: [], ...request })).answer,
  };
}

const FIGURES = ["quantity", "quantityOut", "quantityMissing", "quantityUnrecorded", "needsRecount"];

export function createDevice(day, person) {
  const { random } = day;
  const device = { person, isOffline: false, isLead: person.member.role !== "maintainer" };
  let [clockError, wasClockSet] = [random.weighted(CLOCK_ERRORS), false];
  const clock = { now: () => Date.now() + clockError, random: random.fraction, clearTimeout() {} };
  const phone = openPhone({ server: day.server.url, person, clock, transport: transportOf(day, device) });
  const figures = () => day.stocks.map(({ itemId }) => FIGURES.map((name) => phone.view().item(itemId)[name]));

  /** If nobody else has synced since this phone did, its screen must already show what the server comes to. */
  async function sync() {
    if (device.isOffline) return;
    const shown = day.lastInStep === device && !wasClockSet && figures();
    day.lastInStep = null;
    try {
      await phone.syncOnce();
    } catch (error) {
      if (error instanceof NoSignal) return;
      throw error;
    }
    if (shown) assert.deepEqual(shown, figures(), "a phone and the server differ");
    [day.lastInStep, wasClockSet] = [device, false];
  }

  /** Resolves to the change if the app took it. `refusal` is then why it did not. */
  async function enter(fields) {
    const change = { ...fields, clientId: uuid() };
    // No two things happen at one moment, so each has a before and an after.
    day.pass();
    try {
      await phone.submit(change);
      day.log(device, change);
      return change;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      device.refusal = error;
    }
  }

  async function enterOnline(fields) {
    const change = await enter(fields);
    if (change) await sync();
    return change;
  }

  /** Once between two syncs: nothing could tell what a clock read that was set and then set again. */
  function setClock() {
    if (wasClockSet) return;
    [clockError, wasClockSet] = [random.weighted(CLOCK_ERRORS), true];
    day.count("clocks set");
  }

  return Object.assign(device, { view: phone.view, sync, enter, enterOnline, setClock });
}
