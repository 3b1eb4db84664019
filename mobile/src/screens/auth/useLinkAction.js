import { useRef, useState } from "react";
import { t } from "../../i18n";

const mayHaveWorked = ({ status }) => status === 0 || status >= 500;

/**
 * Uses a mailed link by `send`, and gives the `outcome` in words. A link works once, so if it is dead after a try whose
 * answer was lost, that try is what used it.
 */
export function useLinkAction(kind, send) {
  const [outcome, setOutcome] = useState(null);
  const hasLostAnswer = useRef(false);

  async function run(...given) {
    try {
      await send(...given);
      setOutcome(t(`auth.${kind}Link.done`));
    } catch (error) {
      hasLostAnswer.current ||= mayHaveWorked(error);
      if (!hasLostAnswer.current || !error.details?.token) throw error;
      setOutcome(t(`auth.${kind}Link.doneEarlier`));
    }
  }

  return { outcome, run };
}
