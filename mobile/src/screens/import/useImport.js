import { useCallback, useState } from "react";
import { commitImport, previewImport } from "../../actions/imports";
import { useAction } from "../../hooks/useAction";
import { useLoad } from "../../hooks/useLoad";
import { useSession } from "../../stores/session";

/**
 * Previews a `request` whenever it changes, and imports it on `commit.run()`. `header` is the file's
 * `{headerRow, columns}`, which stays while a corrected request is read.
 */
export function useImport(request) {
  const orgId = useSession((session) => session.orgId);
  const [progress, setProgress] = useState({});
  const [lastRead, setLastRead] = useState({});
  const [imported, setImported] = useState({});

  const preview = useLoad(
    useCallback(async () => {
      if (!request) return undefined;
      const keepHeader = (header) => header?.columns && setLastRead({ file: request.file, header });
      try {
        const answer = await previewImport(orgId, request, (sent) => setProgress({ request, sent }));
        keepHeader(answer);
        return answer;
      } catch (error) {
        keepHeader(error.details);
        throw error;
      }
    }, [orgId, request]),
  );

  const commit = useAction(async () => {
    setProgress({});
    const result = await commitImport(orgId, request, (step) => setProgress({ request, ...step }));
    setImported({ request, result });
  });

  return {
    preview,
    commit,
    header: request && lastRead.file === request.file ? lastRead.header : undefined,
    progress: progress.request === request ? progress : {},
    result: imported.request === request ? imported.result : undefined,
  };
}
