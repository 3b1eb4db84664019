import { invalidField } from "#domain/errors.js";
import { comparable } from "#domain/text.js";
import { quoted, shortened } from "./reading/cells.js";

const MAX_QUESTIONS = 300;
const MAX_SUBJECT_LENGTH = 80;

export const LEAVE_OUT = "leave_out";

/**
 * What a file leaves open. Each question is settled once for all its rows: by the person's `answers`, which map a
 * question's id to one of its options, or else by the question's usual answer.
 */
export function createQuestions(answers = {}, findings) {
  const asked = new Map();

  /** A choice for one row, with the answer given under its id or the usual one. */
  function choice(id, options, usual) {
    if (!Object.hasOwn(answers, id)) return { id, options, answer: usual };
    if (options.includes(answers[id])) return { id, options, answer: answers[id] };
    throw invalidField("answers", `The answer to ${quoted(id)} is one of: ${options.join(", ")}.`);
  }

  /**
   * `describe()` gives `{options, usual}` and any facts to show, when the question is first met. With `assumed`, a
   * caller that shows only warnings is told of the usual answer, under the column of `field`.
   */
  function settle(kind, about, row, describe) {
    const subject = about && shortened(about, MAX_SUBJECT_LENGTH);
    const id = subject ? `${kind}:${comparable(subject)}` : kind;
    if (!asked.has(id)) {
      const { options, usual, assumed, field, ...facts } = describe();
      const isAnswered = Object.hasOwn(answers, id);
      const isShown = !subject || asked.size < MAX_QUESTIONS;
      if (assumed && !isAnswered) findings.warning(row, field, assumed, isShown ? "assumed" : undefined);
      asked.set(id, { ...choice(id, options, usual), kind, subject, ...facts, isAnswered, row, count: 0 });
    }
    asked.get(id).count++;
    return asked.get(id);
  }

  return {
    choice,
    settle,
    /** What may be there already, or has gone, is left out unless the person says that it is new. */
    mayAdd: (kind, row) => settle(kind, null, row, () => ({ options: [LEAVE_OUT, "new"], usual: LEAVE_OUT })).answer,
    /** Whether a question was met and has only its usual answer. */
    isOpen: (id) => asked.get(id)?.isAnswered === false,
    shown: () => [...asked.values()].filter(({ subject }, at) => !subject || at < MAX_QUESTIONS),
  };
}
