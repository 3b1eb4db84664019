import { jest } from "@jest/globals";
import { v7 as uuid } from "uuid";
import { auditRecords } from "../../../../backend/services/auditRecords.js";
import { apiAs } from "../../../../backend/tests/support/unit.js";
import { openPhone } from "../../../../simulation/phone.js";
import { startSimulatedServer } from "../../../../simulation/server.js";

/** A server that can be put back to a copy, and each test's own client and phones: an admin's and two leads'. */
export let server, api, phones;

beforeAll(async () => (server = await startSimulatedServer()));
afterAll(() => server.close());

beforeEach(async () => {
  await server.startOver();
  api = apiAs(server, server.unit.people[0].token);
  phones = server.unit.people.slice(0, 3).map((person) => openPhone({ server: server.url, person }));
});

afterEach(async () => {
  jest.restoreAllMocks();
  expect(await auditRecords(server.services.db)).toEqual([]);
});

export const get = async (route) => (await api.get(route).expect(200)).body;
export const reviews = async () => (await get("/reviews")).reviews;
export const quantityOf = async ({ id }) => (await get(`/items/${id}`)).quantity;
export const newItem = (fields) => ({
  ...{ clientId: uuid(), sectionId: server.unit.sectionIds[0], nomenclature: "NUT", unitOfIssue: "EA" },
  ...{ category: "bench_stock", ...fields },
});
export const addItem = async (fields) => (await api.post("/items", newItem(fields)).expect(201)).body;
/** The backups go back along with the database. */
export const rollBack = (copy, how) => server.restore(copy, { isRollback: true, ...how });
export const HOUR = 3600 * 1000;
export const passTime = (milliseconds) => {
  const later = Date.now() + milliseconds;
  jest.spyOn(Date, "now").mockReturnValue(later);
};

export async function sync(...some) {
  for (const phone of some) await phone.syncOnce();
}

/** Each change is made by its phone, which has seen those before it. */
export async function inTurn(...steps) {
  for (const [phone, made] of steps) {
    await phone.syncOnce();
    await phone.submit(made);
    await phone.syncOnce();
  }
}

/** Every order in which three phones can return. */
export const ORDERS = ["012", "021", "102", "120", "201", "210"].map((order) => [...order].map(Number));
