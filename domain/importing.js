export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** What a column can hold, with the headings that name it. Where two columns could, the earlier heading wins. */
export const IMPORT_HEADINGS = {
  niin: ["NSN", "NIIN", "Stock number", "National stock number", "NSN/NIIN", "NIIN/NSN", "Stock"],
  partNumber: ["Part number", "P/N", "Mfr part number"],
  nomenclature: ["Nomenclature", "Item name", "Noun", "Item description", "Description", "Item", "Name"],
  unitOfIssue: ["Unit of issue", "U/I", "UOI", "Unit of measure", "UOM", "U/M", "Unit"],
  quantity: ["On hand", "Qty on hand", "Quantity on hand", "On hand qty", "OH qty", "QOH", "O/H", "Quantity", "Qty"],
  minLevel: ["Min", "Minimum", "Min level", "Minimum level", "Min qty", "Reorder point", "ROP"],
  location: ["Bin", "Bin number", "Bin location", "Location/bin", "Location", "Loc"],
  category: ["Category"],
  notes: ["Notes", "Remarks", "Note", "Remark", "Comments"],
  serialNumber: ["Serial number", "Serial numbers", "Serial", "Serials", "S/N"],
  serialStatus: ["Serial status", "Status"],
  condition: ["Condition"],
  serialNotes: ["Serial notes"],
  holder: ["Issued to", "Holder"],
  jobRef: ["Job reference", "Work order"],
  exportId: ["Benchstock ID"],
};

export const IMPORT_FIELDS = Object.keys(IMPORT_HEADINGS);

/** A number as a spreadsheet shortens it, such as 5.31E+12. */
export const isScientific = (written) => /^\d([.,]\d+e\+?|e\+)\d+$/i.test(written);
