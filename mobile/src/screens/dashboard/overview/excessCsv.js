import { csvOfCells } from "../../../utils/csv";

const CELLS = {
  nsn: ({ need }) => need.nsn,
  item: ({ need }) => need.nomenclature,
  shortIn: ({ need }) => need.membership.orgName,
  shortSection: ({ need }) => need.section.name,
  short: ({ need }) => need.short,
  dueIn: ({ need }) => need.dueIn,
  shortUnit: ({ need }) => need.unitOfIssue,
  excessIn: ({ source }) => source.membership.orgName,
  excessSection: ({ source }) => source.section.name,
  excess: ({ source }) => source.excess,
  excessUnit: ({ source }) => source.unitOfIssue,
};

export const excessCsv = (matches) => csvOfCells("excess", CELLS, matches);
