import { invalidField } from "#domain/errors.js";
import { comparable } from "#domain/text.js";
import { quoted, shortened } from "./reading/cells.js";

const MAX_QUESTIONS = 300;
const MAX_SUBJECT_LENGTH = 80;

export const LEAVE_OUT = "leave_out";

const inWords = (answer) => answer.replaceAll("_", " ");

/** What each kind of question decided, for a caller that shows only warnings. */
const DECISIONS = {
  unit: ({ answer }) => `No unit of issue is given, so ${answer} is assumed.`,
  category: ({ subject, answer }) => `The category ${quoted(subject)} is taken as ${inWords(answer)}.`,
  status: ({ subject, answer }) => `The status ${quoted(subject)} is taken as ${inWords(answer)}.`,
  condition: ({ subject, answer }) => `The condition ${quoted(subject)} is taken as ${inWords(answer)}.`,
  holder: ({ subject, answer }) => `A row with a name under ${quoted(subject)} is taken as ${inWords(answer)}.`,
  dateOrder: ({ example, answer }) =>
    `Dates such as ${quoted(example)} can be read two ways, and are read ${answer === "dayFirst" ? "day" : "month"} first.`,
};

/** The column that a kind of question is about. */
const FIELDS = { unit: "unitOfIssue", category: "category", status: "serialStatus", condition: "condition" };

/**
 * What a file leaves open. Each question is settled once for all its rows: by the person's `answers`, which map a
 * question's id to one of its options, or else by the question's usual answer.
 */
export function createQuestions(answers = {}) {
  const asked = new Map();

  /** The answer given under an id, or the usual one. */
  function answerTo(id, options, usual) {
    if (!Object.hasOwn(answers, id)) return usual;
    if (options.includes(answers[id])) return answers[id];
    throw invalidField("answers", `The answer to ${quoted(id)} is one of: ${options.join(", ")}.`);
  }

  /** `describe()` gives `{options, usual}` and any facts to show, when the question is first met. */
  function settle(kind, about, row, describe) {
    const subject = about && shortened(about, MAX_SUBJECT_LENGTH);
    const id = subject ? `${kind}:${comparable(subject)}` : kind;
    if (!asked.has(id)) {
      const { usual, ...facts } = describe();
      const answer = answerTo(id, facts.options, usual);
      asked.set(id, { id, kind, subject, ...facts, answer, isAnswered: Object.hasOwn(answers, id), row, count: 0 });
    }
    asked.get(id).count++;
    return asked.get(id);
  }

  return {
    answerTo,
    settle,
    /** Whether a question was met and has only its usual answer. */
    isOpen: (id) => asked.get(id)?.isAnswered === false,
    /** The questions to show. What was assumed is also told to `findings`. */
    close(findings) {
      const questions = [...asked.values()];
      questions.forEach((question, at) => {
        const { kind, row, isAnswered } = question;
        if (!isAnswered && DECISIONS[kind]) {
          findings.warning(row, FIELDS[kind], DECISIONS[kind](question), at < MAX_QUESTIONS ? "assumed" : undefined);
        }
      });
      return questions.filter(({ subject }, at) => !subject || at < MAX_QUESTIONS);
    },
  };
}
