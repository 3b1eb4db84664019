import { act } from "@testing-library/react-native";
import { getAdapter } from "axios";
import { startStandIn } from "../../../backend/tests/support/standIn.js";
import { signIn } from "../../src/actions/accounts";
import { createClient } from "../../src/services/client";
import { currentEngine } from "../../src/stores/engines";
import { switchOrganization } from "../../src/stores/session";
import { connectTo } from "./network";

/** One round with the server, whether or not it succeeds. */
export const syncRound = () =>
  act(async () => {
    await Promise.allSettled([currentEngine().syncOnce()]);
    await new Promise((resolve) => setTimeout(resolve));
  });

let lastStep = Promise.resolve();

/** The app's timers and answers go on while a test waits for `work`. React allows one such step at a time. */
function asStep(work) {
  const step = lastStep.then(() => act(work));
  lastStep = step.catch(() => {});
  return step;
}

const overHttp = (config) => asStep(() => getAdapter("http")(config));

/** Puts the stand-in behind the app, with a new `unit` for each test. Its fields are there once the tests run. */
export function standInForFile() {
  const standIn = {
    /** A client for what other people do. It passes no switch. Each call is a step, so await it in the test. */
    as: ({ token }) => createClient({ server: standIn.url, getToken: () => token, adapter: overHttp }),

    addItem(fields) {
      const { admin, sections } = standIn.unit;
      const usual = {
        sectionId: sections.a.id,
        nomenclature: "WASHER,FLAT",
        category: "bench_stock",
        unitOfIssue: "EA",
      };
      return standIn.as(admin).post("/items", { ...usual, ...fields });
    },

    async enterAs({ user }) {
      await signIn({ server: standIn.url, email: user.email, password: standIn.unit.password });
      await switchOrganization(standIn.unit.organization.id);
      await currentEngine().syncOnce();
    },
  };
  beforeAll(async () => Object.assign(standIn, await startStandIn(globalThis.standInProcess())));
  beforeEach(async () => {
    standIn.unit = await standIn.newUnit();
    standIn.setOffline(false);
    connectTo(standIn.adapter);
  });
  afterAll(() => standIn.close());
  return standIn;
}
