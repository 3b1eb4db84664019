import { CSV_START, toCsvLines } from "@benchstock/domain/csv.js";
import { applySort } from "../../../components/Common";
import { ALL } from "../../../hooks/useSectionChoice";
import { i18n } from "../../../i18n";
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
  const heading = (name) => i18n.t(`dashboard.overview.columns.${name}`);
  const headings = [
    ...["organization", "unitCode", "section"].map(heading),
    ...FIGURES.map(({ name }) => i18n.t(`dashboard.figures.${name}`)),
    heading("lastCountAt"),
    heading("asOf"),
  ];
  const lines = rows.map(({ membership, name, section, figures, asOf }) => [
    membership.orgName,
    membership.unitCode,
    section === ALL ? i18n.t("inventory.allSections") : name,
    ...FIGURES.map((figure) => figures?.[figure.name] ?? ""),
    figures?.lastCountAt ?? "",
    figures ? new Date(asOf ?? now).toISOString() : "",
  ]);
  return CSV_START + toCsvLines([headings, ...lines]);
}
