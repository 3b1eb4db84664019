import { useEffect, useState } from "react";

const NO_ANSWERS = {};
// Drawing the list once for each of many answers would take longer than fetching them.
const DRAW_EVERY_MS = 250;

/**
 * Runs `askEach({signal, onAnswer})` and gives the answers so far, by organization. A new `askEach` starts empty;
 * a new `round` asks again, and keeps each answer until the next one comes.
 */
export function useAnswers(askEach, round, drawEveryMs = DRAW_EVERY_MS) {
  const [held, setHeld] = useState({});
  useEffect(() => {
    const controller = new AbortController();
    const arrived = {};
    let timer = null;
    function draw() {
      clearTimeout(timer);
      timer = null;
      if (controller.signal.aborted) return;
      setHeld((last) => ({ askEach, answers: { ...(last.askEach === askEach && last.answers), ...arrived } }));
    }
    function onAnswer(orgId, answer, isLast) {
      arrived[orgId] = answer;
      if (isLast) draw();
      else timer ??= setTimeout(draw, drawEveryMs);
    }
    askEach({ signal: controller.signal, onAnswer });
    return () => controller.abort();
  }, [askEach, round, drawEveryMs]);
  return held.askEach === askEach ? held.answers : NO_ANSWERS;
}
