import { Event as BugsnagEvent } from '@bugsnag/core';
import Bugsnag from '@bugsnag/react-native';

import { DomainError } from '@kushal/domain/common/DomainError.js';

import { startCrashReporter } from './startCrashReporter.js';

jest.mock('@bugsnag/react-native', () => ({ start: jest.fn(), leaveBreadcrumb: jest.fn() }));

const crashReporter = startCrashReporter();
const { onError, onBreadcrumb } = Bugsnag.start.mock.calls[0][0];

const buildEvent = (error, source = 'notify()') =>
  BugsnagEvent.create(error, true, undefined, source);

const buildCodedError = (code, message = '') => Object.assign(new Error(message), { code });

test.each([
  new TypeError('Network request failed'),
  buildCodedError('unavailable'),
  buildCodedError('functions/deadline-exceeded'),
  buildCodedError('auth/network-request-failed'),
  new DomainError('unreachable'),
])('drops network failure %#', error => {
  expect(onError(buildEvent(error))).toBe(false);
});

test.each([
  [new Error('Cannot parse "Metformin 500"'), '[REDACTED]'],
  [buildCodedError('invalid-argument', 'Bad value "diabetes"'), 'invalid-argument'],
  [new TypeError('undefined is not a function'), 'undefined is not a function'],
])('reports %s with the message %s', (error, expectedMessage) => {
  const event = buildEvent(error);

  expect(onError(event)).toBe(true);
  expect(event.errors[0].errorMessage).toBe(expectedMessage);
});

describe('a thrown value that is not an Error', () => {
  const refusal = { reason: 'restricted_medicine', details: { name: 'Morphine' } };

  test.each([
    ['notify()', refusal],
    ['promise rejection tracking', refusal],
    ['ErrorUtils globalHandler', refusal],
    ['notify()', new Error('Failed', { cause: refusal })],
  ])('leaves no details in report %# from %s', (source, thrownValue) => {
    const event = buildEvent(thrownValue, source);
    expect(JSON.stringify(event)).toContain('Morphine');

    onError(event);

    expect(JSON.stringify(event)).not.toContain('Morphine');
  });
});

test.each(['log', 'request', 'error', 'user'])('drops breadcrumbs of type %s', type => {
  expect(onBreadcrumb({ type })).toBe(false);
});

test('leaves only the action type as a breadcrumb', () => {
  crashReporter.leaveBreadcrumb('cart/setQuantity', { productId: 'metformin' });

  expect(Bugsnag.leaveBreadcrumb).toHaveBeenCalledWith('cart/setQuantity');
});
