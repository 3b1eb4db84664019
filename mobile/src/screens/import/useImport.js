import { useCallback, useState } from "react";
import { commitImport, previewImport } from "../../actions/imports";
import { useAction } from "../../hooks/useAction";
import { useLoad } from "../../hooks/useLoad";
import { useSession } from "../../stores/session";

/**
 * Previews a `request` whenever it changes, and imports it on `commit.run()`. While the same file is read with another
 * choice, its last `answer` and its `layout` of tabs and columns stay on screen.
 */
export function useImport(request) {
  const orgId = useSession((session) => session.orgId);
  const [progress, setProgress] = useState({});
  const [imported, setImported] = useState({});
  const preview = useLoad(
    useCallback(
      async () => (request ? previewImport(orgId, request, (sent) => setProgress({ request, sent })) : undefined),
      [orgId, request],
    ),
  );

  const [lastRead, setLastRead] = useState({});
  const layout = preview.data ?? (preview.error?.details?.columns && preview.error.details);
  if (layout && layout !== lastRead.layout) setLastRead({ file: request.file, layout, answer: preview.data });
  const shown = request && lastRead.file === request.file ? lastRead : {};

  const commit = useAction(async () => {
    setProgress({});
    const confirmed = { ...request, seenVersion: preview.data.version };
    const result = await commitImport(orgId, confirmed, (step) => setProgress({ request, ...step }));
    setImported({ request, result });
  });

  return {
    ...{ preview, commit, layout: shown.layout, answer: preview.error ? undefined : shown.answer },
    progress: progress.request === request ? progress : {},
    result: imported.request === request ? imported.result : undefined,
  };
}
