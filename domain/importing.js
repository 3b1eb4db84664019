export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** What a column can hold, with the heading that an export and a report give it. */
export const IMPORT_TITLES = {
  niin: "NSN",
  fsc: "FSC",
  partNumber: "Part number",
  nomenclature: "Nomenclature",
  nameDetail: "Size or variant",
  shopName: "Shop name",
  unitOfIssue: "Unit of issue",
  quantity: "Quantity",
  minLevel: "Min",
  stockTo: "Stock to",
  location: "Bin",
  category: "Category",
  section: "Section",
  notes: "Notes",
  dueOn: "Due date",
  dueFor: "Due for",
  lot: "Lot",
  lotDueOn: "Lot due date",
  serialNumber: "Serial number",
  serialStatus: "Status",
  condition: "Condition",
  serialNotes: "Serial notes",
  serialDueOn: "Serial due date",
  serialDueFor: "Serial due for",
  holder: "Issued to",
  jobRef: "Job reference",
  dueBack: "Due back",
  exportId: "Benchstock ID",
  exportBase: "As exported",
};

export const IMPORT_FIELDS = Object.keys(IMPORT_TITLES);

/** A number as a spreadsheet shortens it, such as 5.31E+12. */
export const isScientific = (written) => /^\d([.,]\d+e\+?|e\+)\d+$/i.test(written);
