import * as v from "valibot";
import { i18n } from "../src/i18n";
import { routesOf } from "../src/navigation/routes";
import { newId } from "../src/platform/ids";
import { storage } from "../src/platform/storage";
import { palettes } from "../src/styles/palettes";
import { describeError } from "../src/utils/errors";
import { serverSchema } from "../src/utils/serverSchema";

function luminance(hex) {
  const channels = hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(["light", "dark"])("%s text has a contrast of 4.5 on every ground", (theme) => {
  const colors = palettes[theme];
  const grounds = ["page", "card", "tint", "goodTint", "cautionTint", "badTint"];
  const pairs = [
    ...["text", "quiet", "accent", "good", "caution", "bad"].flatMap((tone) => grounds.map((ground) => [tone, ground])),
    ...["primary", "primaryDeep", "danger"].map((ground) => ["onPrimary", ground]),
  ];
  expect(pairs.filter(([tone, ground]) => contrast(colors[tone], colors[ground]) < 4.5)).toEqual([]);
});

test("a missing text key throws, and users' text is left as typed", () => {
  expect(() => i18n.t("common.noSuchKey")).toThrow("Missing text key: common.noSuchKey");
  const orgName = "A&B <Co> $t(common.brand) {{server}}";
  expect(i18n.t("orgs.declined", { orgName })).toContain(orgName);
});

test("every route has its own name and address, and every menu label is a text key", () => {
  const routes = routesOf("member");
  expect(new Set(routes.map(({ name }) => name)).size).toBe(routes.length);
  expect(new Set(routes.map(({ path }) => path.path ?? path)).size).toBe(routes.length);
  expect(routes.filter(({ menu }) => menu && !i18n.exists(menu.label))).toEqual([]);
});

test.each([
  ["stock.unit.example", "https://stock.unit.example"],
  [" HTTPS://Stock.Unit.example/sign-in ", "https://stock.unit.example"],
  ["192.168.1.20:5000", "http://192.168.1.20:5000"],
  ["shop-pc.local:5000/api", "http://shop-pc.local:5000"],
  ["https://10.0.0.5", "https://10.0.0.5"],
  ["http://stock.unit.example", undefined],
  ["http://10.0.0.5.unit.example", undefined],
  ["ftp://stock.unit.example", undefined],
  ["two words", undefined],
])("the server address %j reads as %s", (typed, origin) => {
  const { success, output } = v.safeParse(serverSchema, typed);
  expect(success ? output : undefined).toBe(origin);
});

test.each([
  [{ status: 0, code: "unreachable", message: "Network Error" }, /did not answer/],
  [{ status: 409, code: "last_admin", message: "Keep one admin." }, /^Keep one admin\.$/],
  [{ status: 502, code: "server_error", message: "Request failed" }, /server had a problem/],
  [{ name: "QuotaExceededError", code: 22 }, /Free some space/],
  [new TypeError("x is undefined"), /did not work/],
])("the error %j is put into words", (error, words) => {
  expect(describeError(error)).toMatch(words);
});

test("ids are distinct version 7 uuids", () => {
  const ids = Array.from({ length: 1000 }, newId);
  expect(new Set(ids).size).toBe(1000);
  expect(ids[0]).toMatch(/^[\da-f]{8}-[\da-f]{4}-7[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
});

test("storage reads many keys in order, and lists keys by prefix", async () => {
  const entries = Array.from({ length: 1200 }, (_, index) => [`row/${index}`, `value ${index}`]);
  await storage.setMany([...entries, ["other", "x"]]);
  expect(await storage.getMany(["absent", ...entries.map(([key]) => key)])).toEqual([
    null,
    ...entries.map(([, value]) => value),
  ]);
  await storage.removeMany(entries.slice(2).map(([key]) => key));
  expect(await storage.keys("row/")).toEqual(["row/0", "row/1"]);
});
