import * as v from "valibot";
import { dueFields } from "./dueDates.js";
import { quantitySchema } from "./quantity.js";
import { fscSchema, niinSchema } from "./stockNumber.js";
import { idSchema, optionalText, requiredText, text } from "./text.js";

export const CATEGORIES = ["bench_stock", "tool", "pol", "serialized", "other"];
export const SERIAL_STATUSES = ["on_hand", "issued", "unserviceable", "lost", "turned_in"];

export const isLow = ({ quantity, minLevel }) => minLevel > 0 && quantity <= minLevel;
export const isSerialized = ({ category }) => category === "serialized";
/** Tools and serialized items are lent: they move in whole numbers and against a job reference. */
export const isLent = ({ category }) => category === "tool" || category === "serialized";
/** The categories that a filter by one finds. A serialized item is a tool as well. */
export const categoriesUnder = (category) => (category === "tool" ? ["tool", "serialized"] : [category]);
export const hasSignedOut = ({ quantityOut }) => quantityOut > 0;

export const itemFields = {
  sectionId: idSchema,
  nomenclature: requiredText(200, "Enter the item's name."),
  category: v.picklist(CATEGORIES, "Choose a category."),
  unitOfIssue: v.pipe(requiredText(12, "Enter the unit of issue, such as EA."), v.toUpperCase()),
  niin: v.nullish(niinSchema),
  fsc: v.nullish(fscSchema),
  shopName: optionalText(80),
  partNumber: optionalText(60),
  minLevel: v.optional(quantitySchema),
  stockTo: v.nullish(quantitySchema),
  location: v.optional(text(60)),
  notes: v.optional(text(1000)),
  ...dueFields,
};

export const serialFields = {
  serialNumber: requiredText(60, "Enter the serial number."),
  status: v.optional(v.picklist(SERIAL_STATUSES, "Choose a status.")),
  condition: v.optional(text(60)),
  notes: v.optional(text(1000)),
  ...dueFields,
};
