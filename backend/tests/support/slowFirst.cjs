const Sequencer = require("@jest/test-sequencer").default;

const SLOW = /simulation|badInput|access|operator|photos|issuing/;

/** On a fresh clone Jest knows no times, and could leave a slow file to run alone at the end. */
module.exports = class extends Sequencer {
  sort(tests) {
    const isSlow = ({ path, context }) => SLOW.test(path.slice(context.config.rootDir.length));
    return super.sort(tests).toSorted((one, other) => isSlow(other) - isSlow(one));
  }
};
