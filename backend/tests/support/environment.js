import vm from "node:vm";
import { TestEnvironment } from "jest-environment-node";

// The backend sets this itself, but inside the sandbox it reaches only a copy of the environment.
process.env.SQLITE_USE_URI = "1";

const BUILT_INS = "Array Boolean Error JSON Map Math Number Object Promise Reflect RegExp Set String Symbol WeakMap";

/** Inside Jest's sandbox, reading a global is a slow call out of JavaScript. A constant of the same name is not. */
export default class extends TestEnvironment {
  async setup() {
    await super.setup();
    vm.runInContext(`const { ${BUILT_INS.split(" ")} } = this;`, this.getVmContext());
  }
}
