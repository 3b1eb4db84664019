import { Banner } from "../../components/Common";
import { SectionFilter } from "../loans/SectionFilter";

/** A list's slim banner, and its `choice` of section if there is more than one. */
export const SectionBanner = ({ view, choice, ...banner }) => (
  <>
    <Banner slim title={choice.label} {...banner} />
    {view.sections().length > 1 && <SectionFilter choice={choice} />}
  </>
);
