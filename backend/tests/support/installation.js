import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";
import { startServer } from "../../../e2e/support/server.js";
import { openDatabase, withDatabase } from "../../database/connection.js";
import { createServices } from "../../services/index.js";
import { readSettings } from "../../settings.js";
import { jpeg } from "./images.js";
import { apiAs, newUnit, PASSWORD } from "./unit.js";

const CLI = fileURLToPath(new URL("../../cli.js", import.meta.url));
const NO_SETTINGS_HERE = fileURLToPath(new URL(".", import.meta.url));

/** Runs the real command with only the settings in `env`, after any `launcher`. Resolves to `{status, output}`. */
export function benchstock(args, env, launcher = []) {
  const [program, ...rest] = [...launcher, process.execPath, CLI, ...args];
  return new Promise((resolve) =>
    execFile(program, rest, { cwd: NO_SETTINGS_HERE, env }, (error, ...printed) =>
      resolve({ status: error ? (error.code ?? error.signal) : 0, output: printed.join("") }),
    ),
  );
}

/** A server in a process of its own, as `startServer` gives it, with the command and its database at hand. */
export async function startInstallation(given = {}) {
  const server = await startServer(given);
  const env = { DATA_DIR: server.dataDir, ...given };
  const settings = readSettings(env);
  const run = (...args) => benchstock(args, env);

  return Object.assign(server, {
    env,
    run,
    inDatabase: (work) => withDatabase(settings.database, work),
    /** The process's id, from its log. */
    pid: () => Number([...server.log.matchAll(/"pid":(\d+)/g)].at(-1)[1]),

    /** As in unit.js. `extend(unit)` runs while `enroll` still works. */
    async newUnit(extend) {
      const services = await createServices({ db: await openDatabase(settings.database), settings });
      try {
        const unit = await newUnit({ url: server.url, services });
        return { ...unit, ...(await extend?.(unit)) };
      } finally {
        await services.db.destroy();
      }
    },

    /** Resolves to the new backup's folder. */
    async backUp() {
      const { output } = await run("backup", `${server.dataDir}-backups`);
      if (!/^Backed up/m.test(output)) throw new Error(output);
      return output.match(/ photos to (.*)/)[1];
    },

    /** Gives one of a unit's people a new session, in place. */
    async signIn(person) {
      const credentials = { email: person.user.email, password: PASSWORD };
      const account = await apiAs(server).post("/auth/signin", credentials).expect(200);
      const { orgId } = person.member;
      const { token } = (await apiAs(server, account.body.token).post("/auth/org", { orgId }).expect(200)).body;
      Object.assign(person, { token }, apiAs(server, token));
    },
  });
}

/** Starts installations that are removed after each test. */
export function installationsPerTest() {
  const started = [];
  afterEach(() => Promise.all(started.splice(0).map((server) => server.dispose())));
  return async (env) => {
    started.push(await startInstallation(env));
    return started.at(-1);
  };
}

export const succeeded = (pattern) => ({ status: 0, output: expect.stringMatching(pattern) });
export const refused = (pattern) => ({ status: 1, output: expect.stringMatching(pattern) });
export const AGREES = /Everything agrees/;

/** Uploads a photo of an item, and resolves to its row. */
export async function addPhoto(person, item) {
  const bytes = await jpeg();
  return (await person.post("/photos").field({ itemId: item.id }).attach("file", bytes, "a.jpg").expect(201)).body;
}
