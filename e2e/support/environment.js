import TestEnvironment from "../../backend/tests/support/environment.js";

/** Adds what each open page showed to a failed test's report. */
export default class extends TestEnvironment {
  async handleTestEvent({ name, test }) {
    if (name === "test_fn_failure") test.errors.push(await this.global.describePages?.());
  }
}
