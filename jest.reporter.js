/** Drops the console output of a test file that passed. It must precede the default reporter. */
module.exports = class PassedLogFilter {
  onTestResult(_test, result) {
    if (result.numFailingTests === 0 && !result.testExecError) result.console = undefined;
  }
};
