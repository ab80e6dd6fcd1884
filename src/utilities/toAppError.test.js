import { reportAppError } from './toAppError.js';

const crashReporter = { reportError: jest.fn() };

beforeEach(() => crashReporter.reportError.mockClear());

test.each(['auth/network-request-failed', 'functions/internal', 'unavailable'])(
  'does not report a network failure with the code %s',
  code => {
    const error = Object.assign(new Error('Network request failed'), { code });

    expect(reportAppError(error, crashReporter).reason).toBe('unreachable');
    expect(crashReporter.reportError).not.toHaveBeenCalled();
  }
);

test('reports an unexpected error', () => {
  const error = new TypeError('undefined is not a function');

  reportAppError(error, crashReporter);

  expect(crashReporter.reportError).toHaveBeenCalledWith(error);
});
