import fs from "node:fs";
import { Command } from "commander";
import dotenv from "dotenv";
import { readSettings } from "../settings.js";
import { explain } from "./explain.js";

const { version, description } = JSON.parse(fs.readFileSync(new URL("../../package.json", import.meta.url)));

const SETTINGS_HELP = `
Settings come from the environment, or from a .env file in the current folder.
The data is in DATA_DIR, by default ./data. See docs/running.md for the rest.`;

function currentSettings() {
  dotenv.config({ quiet: true });
  return readSettings(process.env);
}

/** Loads a command only when it is run, and hands it the settings before its own arguments. */
const action =
  (name) =>
  async (...args) =>
    (await import(`./${name}.js`)).default(currentSettings(), ...args);

function defineProgram() {
  const program = new Command("benchstock").description(description).version(version);
  program.showHelpAfterError().addHelpText("afterAll", SETTINGS_HELP);
  program.command("serve").description("serve the web app and the API").action(action("serve"));
  program
    .command("demo")
    .description("serve a made-up unit from ./data-demo")
    .action(async () => (await import("./demo.js")).default());
  program
    .command("backup")
    .description("copy the database and the photos, also while serving")
    .argument("<folder>", "where to put the backup, which gets a dated folder of its own")
    .action(action("backup"));
  program
    .command("restore")
    .description("put a backup into service; everyone signs in again")
    .argument("<backup>", "a folder that backup made")
    .option("--replace", "set aside the embedded database that is there now")
    .action(action("restore"));
  program
    .command("verify")
    .description("recompute every quantity and check every photo")
    .argument("[backup]", "a backup to check, in place of the live data")
    .action(action("verify"));
  program.command("move").description("copy the data in DATA_DIR to DATABASE_URL and S3_URL").action(action("move"));
  return program;
}

export async function runCommand(args) {
  // Whatever is written from here on is private to its owner.
  process.umask(0o077);
  try {
    await defineProgram().parseAsync(args, { from: "user" });
  } catch (error) {
    console.error(explain(error));
    process.exit(1);
  }
}
