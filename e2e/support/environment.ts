import { TestEnvironment } from "jest-environment-node";

/** Tells `afterEach` hooks whether their test failed, which Jest does not. */
export default class extends TestEnvironment {
  handleTestEvent({ name }: { name: string }) {
    if (name === "test_start") this.global.testFailed = false;
    if (name === "test_fn_failure" || name === "hook_failure") this.global.testFailed = true;
  }
}
