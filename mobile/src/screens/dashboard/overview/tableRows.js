import { csvFile } from "@benchstock/domain/csv.js";
import { applySort } from "../../../components/Common";
import { ALL } from "../../../hooks/useSectionChoice";
import { t } from "../../../i18n";
import { FIGURES } from "../../../queries/figures";

const unitRow = ({ membership, data, ...state }) => ({
  ...state,
  id: membership.orgId,
  name: membership.orgName,
  section: ALL,
  figures: data,
  membership,
});

const sectionRow = ({ id, membership, asOf }, section) => ({
  id: `${id} ${section.id}`,
  name: section.name,
  section: section.id,
  figures: section,
  membership,
  asOf,
});

/** A row for each organization and, under those that are open, for each section. Both follow the `sort`. */
export const tableRows = (organizations, columns, sort, isOpen) =>
  applySort(organizations.map(unitRow), columns, sort).flatMap((unit) => {
    const sections = isOpen(unit.id) ? (unit.figures?.sections ?? []) : [];
    return [
      { ...unit, isOpen: isOpen(unit.id) },
      ...applySort(
        sections.map((section) => sectionRow(unit, section)),
        columns,
        sort,
      ),
    ];
  });

/** The rows as a CSV file. An organization that gave no figures has empty cells, which no sum takes for zeros. */
export function toCsv(rows, now = Date.now()) {
  const heading = (name) => t(`dashboard.overview.columns.${name}`);
  const columns = [
    { title: heading("organization"), of: ({ membership }) => membership.orgName },
    { title: heading("unitCode"), of: ({ membership }) => membership.unitCode },
    {
      title: heading("section"),
      of: ({ name, section }) => (section === ALL ? t("inventory.allSections") : name),
    },
    ...FIGURES.map(({ name }) => ({
      title: t(`dashboard.figures.${name}`),
      of: ({ figures }) => figures?.[name],
    })),
    { title: heading("lastCountAt"), of: ({ figures }) => figures?.lastCountAt, isValue: true },
    {
      title: heading("asOf"),
      of: ({ figures, asOf }) => figures && new Date(asOf ?? now).toISOString(),
      isValue: true,
    },
  ];
  return csvFile(columns, rows);
}
