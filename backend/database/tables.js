import { isUnserviceableLine } from "#domain/custody.js";
import { isLow } from "#domain/items.js";
import { searchTextOfTransaction } from "#domain/ledgerSearch.js";
import { RECORDS } from "#domain/records.js";
import { keyOfReference } from "#domain/references.js";
import { searchTextOfItem, searchTextOfSerial } from "#domain/search.js";
import { defineTable, flag, json, quantity, time } from "./table.js";

const names = (list) => list.split(" ");

export const sections = defineTable("sections", {
  plain: names("id orgId version name"),
  coded: { deletedAt: time },
});

export const items = defineTable("items", {
  plain: [
    ...names("id orgId version sectionId niin partNumber nomenclature category unitOfIssue"),
    ...names("shopName fsc location notes dueOn dueFor createdBy"),
  ],
  coded: {
    quantity,
    minLevel: quantity,
    stockTo: quantity,
    hasHistory: flag,
    needsRecount: flag,
    isInDoubt: flag,
    wasLastFitted: flag,
    quantityOut: quantity,
    quantityMissing: quantity,
    quantityUnrecorded: quantity,
    quantityIssued: quantity,
    quantityInLots: quantity,
    countState: json,
    countedAt: time,
    updatedAt: time,
    deletedAt: time,
  },
  derived: {
    searchText: searchTextOfItem,
    isLow: (item) => Number(isLow(item)),
  },
});

export const serials = defineTable("serials", {
  plain: names(
    "id orgId version itemId serialNumber status condition notes dueOn dueFor holder jobRef issueId incidentId lastLoanId",
  ),
  coded: {
    short: json,
    kitState: json,
    isFitted: flag,
    issuedAt: time,
    missedAt: time,
    returnedAt: time,
    updatedAt: time,
  },
  derived: {
    comparableNumber: RECORDS.serial.lookUps.serialsNumbered.comparableNumber,
    searchText: searchTextOfSerial,
  },
});

export const kits = defineTable("kits", { plain: names("id orgId version componentCount componentText") });

const { isOpen, comparableJob } = RECORDS.loan.lookUps.loansForJob;

export const people = defineTable("people", {
  plain: names("id orgId version name userId mergedInto"),
  coded: { formerNames: json, isShop: flag, retiredAt: time },
  derived: RECORDS.person.lookUps.peopleNamed,
});

export const loans = defineTable("loans", {
  plain: names("id orgId version itemId serialId personId holder jobRef equipment"),
  coded: { quantity, issued: quantity, isCarriedOver: flag, since: time, dueAt: time, closedAt: time, deletedAt: time },
  derived: { isOpen, comparableJob },
});

export const incidents = defineTable("incidents", {
  plain: names(
    "id orgId version itemId serialId cause note userName loanId personId holder jobRef componentId componentName equipment",
  ),
  coded: { quantity, reported: quantity, isCarriedOver: flag, since: time, deletedAt: time },
  derived: { isOpen },
});

export const unrecordedReturns = defineTable("unrecordedReturns", {
  plain: names("id orgId version itemId serialId personId"),
  coded: { quantity, extra: quantity, finds: json, since: time, lentBy: time, deletedAt: time },
  derived: { isOpen },
});

export const lots = defineTable("lots", {
  plain: names("id orgId version itemId lot dueOn place"),
  coded: { quantity, deletedAt: time },
  derived: { isOpen },
});

export const counts = defineTable("counts", {
  plain: [
    ...names("id orgId version sectionId sectionName state scope category fromBin toBin startedByName finishedByName"),
    ...names("finishing witness lineCount differenceCount uncountedCount unpostedCount postedByName note"),
  ],
  coded: {
    ...{ itemIds: json, counterNames: json, isBlind: flag, loansAccounted: flag },
    ...{ startedAt: time, finishedAt: time, postedAt: time, deletedAt: time },
  },
  derived: { isOpen },
});

export const countLines = defineTable("countLines", {
  plain: names(
    "id orgId version countId itemId nomenclature shopName partNumber niin location unitOfIssue userName result",
  ),
  coded: {
    ...{ counted: quantity, expected: quantity, difference: quantity, posted: quantity },
    ...{ serials: json, loans: json, shortages: json, countedAt: time, countedBy: time, deletedAt: time },
    ...{ firstTickAt: time, isFinished: flag, isAddition: flag },
  },
});

export const orders = defineTable("orders", {
  plain: names("id orgId version itemId state documentNumber userName"),
  coded: { quantity, received: quantity, orderedAt: time, deletedAt: time },
  derived: { isOpen },
});

export const requests = defineTable("requests", {
  plain: names("id orgId version sectionId itemId description jobRef userId userName state note answeredByName"),
  coded: { quantity, deliveries: json, requestedAt: time, deletedAt: time },
  derived: { isOpen },
});

export const edits = defineTable("edits", {
  plain: names("id orgId version itemId serialId serialNumber userId userName"),
  coded: { fields: json, occurredAt: time, decidedAt: time },
});

export const photos = defineTable("photos", {
  plain: names("id orgId version itemId transactionId componentId storageKey width height createdBy"),
  coded: { createdAt: time, deletedAt: time },
  // A photo whose file was lost with the server waits for its device to send it again.
  extend: (photo) => (photo.uploadState = photo.storageKey || photo.deletedAt ? "uploaded" : "pending"),
});

export const transactions = defineTable("transactions", {
  key: ["orgId", "version", "line"],
  plain: [
    ...names("id orgId version line itemId serialId type toFrom jobRef note userId userName sectionId sectionName"),
    ...names("nomenclature niin unitOfIssue serialNumber serialStatus transferId equipment"),
    ...names("personId loanId undoes correctedByName orderId pastDueOn handoverId issueId basis explainedBy"),
  ],
  coded: {
    quantity,
    delta: quantity,
    balance: quantity,
    outDelta: quantity,
    missingDelta: quantity,
    fitted: flag,
    lots: json,
    occurredAt: time,
    createdAt: time,
  },
  derived: {
    searchText: searchTextOfTransaction,
    jobKey: ({ jobRef }) => keyOfReference(jobRef),
    equipmentKey: ({ equipment }) => keyOfReference(equipment),
  },
  extend(transaction) {
    transaction.clientId = transaction.id;
    transaction.unserviceable = isUnserviceableLine(transaction);
  },
});

export const signatures = defineTable("signatures", {
  plain: names("id orgId version name path userId userName"),
  coded: { lineIds: json, signedAt: time },
});

export const reviews = defineTable("reviews", {
  plain: [
    ...names("id orgId version state kind code message userId userName itemId sectionId nomenclature"),
    ...names("settledBy settledByName settledNote"),
  ],
  coded: { change: json, lastAttempt: json, subjects: json, createdAt: time, deletedAt: time },
});

export const outcomes = defineTable("outcomes", {
  key: ["orgId", "clientId"],
  plain: names("orgId clientId userId fingerprint version status reviewId"),
  coded: { refusal: json },
});

export const memberships = defineTable("memberships", {
  key: ["orgId", "userId"],
  plain: names("id orgId userId role status version"),
  coded: { sectionIds: json, createdAt: time },
});

export const memberEvents = defineTable("memberEvents", {
  key: ["orgId", "version"],
  plain: names("orgId version action actorId actorName userId userName role"),
  coded: { sectionNames: json, createdAt: time },
});
