import { useRef, useState } from "react";

/** Runs an async action one at a time, and holds its failure for an ErrorNotice. */
export function useAction(action) {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false });
  async function run(...input) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await action(...input);
      setState({ busy: false });
    } catch (error) {
      setState({ busy: false, error, input });
    } finally {
      running.current = false;
    }
  }
  return {
    run,
    busy: state.busy,
    error: state.error,
    retry: () => run(...(state.input ?? [])),
    clear: () => setState((last) => ({ busy: last.busy })),
  };
}
