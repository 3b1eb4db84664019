import { useEffect, useState } from "react";

const NO_ANSWERS = {};

/**
 * Runs `askEach({signal, onAnswer})` and gives the answers so far, by organization. A new `askEach` starts empty;
 * a new `round` asks again, and keeps each answer until the next one comes.
 */
export function useAnswers(askEach, round) {
  const [held, setHeld] = useState({});
  useEffect(() => {
    const controller = new AbortController();
    const onAnswer = (orgId, answer) =>
      setHeld((last) => ({ askEach, answers: { ...(last.askEach === askEach && last.answers), [orgId]: answer } }));
    askEach({ signal: controller.signal, onAnswer });
    return () => controller.abort();
  }, [askEach, round]);
  return held.askEach === askEach ? held.answers : NO_ANSWERS;
}
