import { Refusal } from "@benchstock/domain/errors.js";
import { useEffect, useRef, useState } from "react";
import { confirmPhotos } from "../../actions/photoCapture";
import { usePhotoQueue } from "../../hooks/useLocalPhotos";
import { t } from "../../i18n";
import { ignoreFailure } from "../../platform/ignoreFailure";
import { usePhotoCapture } from "./usePhotoCapture";

/**
 * The photos taken in a form that is not yet confirmed. `parent` is `{itemId}` or `{itemId, transactionId}`, known
 * from the moment that the form opens, with `replaces` if it corrects a review. `saveWith(submit)` runs the form's
 * save and queues the photos with it. A form that is left unsaved takes its photos with it.
 */
export function usePhotoDraft(parent) {
  // The first queue is kept, so that the clean-up below runs only when the form closes.
  const [queue] = useState(usePhotoQueue());
  const [drafts, setDrafts] = useState([]);
  // A save may have waited for a photo, so it reads these and not the last render's.
  const latest = useRef([]);
  const isOpen = useRef(true);

  function replace(next) {
    latest.current = next;
    setDrafts(next);
  }

  const abandon = (unwanted) => ignoreFailure(queue.abandon(unwanted));
  const capture = usePhotoCapture(parent, (draft) =>
    isOpen.current ? replace([...latest.current, draft]) : abandon([draft]),
  );

  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
      if (latest.current.length) ignoreFailure(queue.abandon(latest.current));
    };
  }, [queue]);

  async function saveWith(submit) {
    if (!(await capture.finished())) throw new Refusal("invalid", { message: t("photos.problems.notAdded") });
    // A shared device may have locked meanwhile, and this must not be saved as the next clerk's.
    if (!isOpen.current) throw new Refusal("signed_out");
    if (!latest.current.length) return submit();
    const result = await confirmPhotos(latest.current, parent, submit);
    replace([]);
    return result;
  }

  function remove(draft) {
    replace(latest.current.filter(({ id }) => id !== draft.id));
    return abandon([draft]);
  }

  return { parent, drafts, capture, remove, saveWith, changed: drafts.length > 0 || !!capture.isPreparing };
}
