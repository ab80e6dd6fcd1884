export const consoleCrashReporter = {
  leaveBreadcrumb: () => {},
  reportError: error => console.error(error),
};
