import { useRef, useState } from "react";
import { capturePhotos } from "../../actions/photoCapture";

/** Gets photos for a parent and hands each to `onDraft`. `finished()` resolves, to whether all went well, once none is being prepared. */
export function usePhotoCapture(parent, onDraft) {
  const [status, setStatus] = useState({});
  const preparing = useRef(null);

  async function start(from, room) {
    setStatus({});
    function onPicked() {
      preparing.current = outcome;
      setStatus({ isPreparing: true });
    }
    const outcome = capturePhotos({ from, parent, room, onPicked, onDraft });
    const problems = await outcome;
    preparing.current = null;
    setStatus({ problems });
  }

  return { ...status, start, finished: async () => !(await preparing.current)?.length };
}
