import { useCallback, useEffect, useState } from "react";

/**
 * Runs a load that needs a connection, and again whenever `load` changes, so wrap it in useCallback.
 * `retry` also serves as a reload: the data stays on screen meanwhile.
 */
export function useLoad(load) {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  useEffect(() => {
    let wanted = true;
    load().then(
      (data) => wanted && setResult({ load, attempt, data, loaded: true }),
      (error) => wanted && setResult((last) => ({ ...(last.load === load && last), load, attempt, error })),
    );
    return () => {
      wanted = false;
    };
  }, [load, attempt]);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);
  const { data, error, loaded = false, attempt: answered } = result.load === load ? result : {};
  const loading = answered !== attempt;
  return { data, loaded, loading, error: loading ? undefined : error, retry };
}
