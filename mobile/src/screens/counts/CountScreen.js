import { useView } from "../../hooks/useSnapshot";
import { CountingPage } from "./CountingPage";
import { CountRecordPage } from "./CountRecordPage";

/** A count's rows while it is open, and its record once it is finished. */
export function CountScreen({ route: { params } }) {
  const view = useView();
  const count = view.state.count(params.countId);
  const Page = count?.state === "open" ? CountingPage : CountRecordPage;
  return <Page key={params.countId} view={view} countId={params.countId} count={count} />;
}
