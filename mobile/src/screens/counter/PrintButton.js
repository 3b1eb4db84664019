import { Button, ErrorNotice } from "../../components/Common";
import { useAction } from "../../hooks/useAction";
import { printHtml } from "../../platform/printing";
import { currentEngine } from "../../stores/engines";
import { useMembership } from "../../stores/session";

/** Prints `documentOf({view, membership, syncedAt})`. */
export function PrintButton({ documentOf, ...button }) {
  const membership = useMembership();
  const print = useAction(() => {
    const engine = currentEngine();
    return printHtml(documentOf({ view: engine.snapshot().view, membership, syncedAt: engine.syncedAt() }));
  });
  return (
    <>
      <ErrorNotice error={print.error} onRetry={print.retry} />
      <Button variant="secondary" icon="printer" onPress={print.run} {...button} />
    </>
  );
}
