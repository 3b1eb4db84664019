/**
 * Every record that is synced to devices. This drives the server's working set and pull, and a device's tables.
 *
 * - `list`: its name in a pull's answer, in a device's storage, and in the database.
 * - `lookUps`: ways to find rows other than by id. Each maps a column to its value for a row, and is asked by example,
 *   as in `state.serialsNumbered({itemId, serialNumber})`, or by its first column alone, as in `state.serialsOf(itemId)`.
 *   One with `[ABOVE]: column` finds only the rows that are past the example in that column, and one with `[UP_TO]` those
 *   that are not. Of one with `[MOST]: count`, the server reads no more rows than that. Of one with `[FIRST_OPEN]`,
 *   it reads only the open row that is first past the example, so the caller must sort what it finds.
 * - `isVisibleTo(member, row)`: who is sent a row. Without it, every member is.
 * - `keepsLatest`: a first pull brings only this many rows, and a device keeps two to three times as many.
 * - `keepsOpenOnly`: a device forgets a row once it has `deletedAt`.
 * - `isBulky`: its rows are large, so a device stores them apart, and reads them only once its first screen shows.
 */
import { canSeeReview } from "./permissions.js";
import { comparable } from "./text.js";

export const [ABOVE, UP_TO, MOST] = [Symbol("above"), Symbol("up to"), Symbol("most")];
export const FIRST_OPEN = Symbol("first open");
/** A count is held against at most this many later movements of its item. */
export const MAX_MOVEMENTS_SINCE_COUNT = 1000;

const by = (...fields) => Object.fromEntries(fields.map((field) => [field, (row) => row[field] ?? null]));

const isOpen = ({ deletedAt }) => Number(!deletedAt);
const openBy = (...fields) => ({ ...by(...fields), isOpen });

/** A device stores them in this order, so that an interrupted write never leaves an item newer than its serials. */
export const RECORDS = {
  section: { list: "sections" },
  kit: { list: "kits", isBulky: true },
  serial: {
    list: "serials",
    lookUps: {
      serialsOf: by("itemId"),
      serialsNumbered: { ...by("itemId"), comparableNumber: ({ serialNumber }) => comparable(serialNumber) },
    },
  },
  person: {
    list: "people",
    lookUps: { peopleNamed: { comparableName: ({ name }) => comparable(name) }, peopleOfUser: by("userId") },
  },
  loan: {
    list: "loans",
    keepsOpenOnly: true,
    lookUps: {
      loansOf: openBy("personId"),
      loansOfItem: openBy("personId", "itemId"),
      loansForJob: { ...openBy("personId", "itemId"), comparableJob: ({ jobRef }) => comparable(jobRef ?? "") },
      loansStillOut: { isOpen },
      // No kind reads this one, so the server has no index for it.
      loansOn: openBy("itemId"),
    },
  },
  incident: {
    list: "incidents",
    keepsOpenOnly: true,
    lookUps: {
      // Asked by the item alone, this leaves out what its kits lack, which is no part of its stock.
      incidentsOf: openBy("itemId", "componentId"),
      reportsOn: openBy("itemId"),
      incidentsOfPerson: openBy("personId"),
    },
  },
  unrecordedReturn: {
    list: "unrecordedReturns",
    keepsOpenOnly: true,
    lookUps: { unrecordedReturnsOf: openBy("itemId") },
  },
  lot: {
    list: "lots",
    keepsOpenOnly: true,
    lookUps: { lotsOf: openBy("itemId"), firstLotAfter: { ...by("itemId"), [ABOVE]: "place", [FIRST_OPEN]: true } },
  },
  item: {
    list: "items",
    lookUps: { itemsStockedAs: by("sectionId", "niin", "unitOfIssue", "category"), itemsInSection: by("sectionId") },
  },
  order: { list: "orders", keepsOpenOnly: true, lookUps: { ordersOf: openBy("itemId") } },
  request: {
    list: "requests",
    keepsOpenOnly: true,
    lookUps: { requestsOf: openBy("itemId"), requestsInState: by("state") },
  },
  countLine: {
    list: "countLines",
    keepsOpenOnly: true,
    lookUps: { linesOfCount: by("countId"), openLinesOfCount: by("countId", "deletedAt") },
  },
  count: { list: "counts", keepsOpenOnly: true, lookUps: { countsKeptIn: openBy("sectionId") } },
  photo: { list: "photos", lookUps: { photosOf: by("itemId") } },
  transaction: {
    list: "transactions",
    keepsLatest: 1000,
    lookUps: {
      transactionsUndoing: by("undoes"),
      linesOfHandover: by("handoverId"),
      movementsAfter: { ...by("itemId"), [ABOVE]: "occurredAt", [MOST]: MAX_MOVEMENTS_SINCE_COUNT + 1 },
      movementsPostedSince: { ...by("itemId"), [ABOVE]: "version", [UP_TO]: "occurredAt" },
    },
  },
  signature: { list: "signatures", keepsLatest: 50 },
  edit: { list: "edits", keepsLatest: 500, lookUps: { editsOf: by("itemId") } },
  review: { list: "reviews", isVisibleTo: canSeeReview },
};

export const LISTS = Object.values(RECORDS).map(({ list }) => list);
export const BULKY_LISTS = Object.values(RECORDS).flatMap(({ list, isBulky }) => (isBulky ? [list] : []));
