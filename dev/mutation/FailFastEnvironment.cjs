const { TestEnvironment } = require('jest-environment-node');

/** Skips a file's remaining tests after its first failure. Jest's `--bail` waits for the file. */
module.exports = class FailFastEnvironment extends TestEnvironment {
  handleTestEvent({ name, test }) {
    if (name === 'test_fn_failure') this.hasFailed = true;
    if (name === 'test_start' && this.hasFailed) Object.assign(test, { mode: 'skip' });
  }
};
