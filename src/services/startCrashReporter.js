import Bugsnag from '@bugsnag/react-native';

import { toAppError } from '../utilities/toAppError.js';

const NETWORK_ERROR_MESSAGE = /^Network request (failed|timed out)/;

/** The engine's messages for these classes name identifiers, and never a user's text. */
const ENGINE_ERROR_CLASSES = ['TypeError', 'ReferenceError', 'RangeError'];

/** Bugsnag copies a thrown value that is not an Error, such as a refusal, into these sections. */
const THROWN_VALUE_SECTIONS = [
  'notify()',
  'promise rejection tracking',
  'ErrorUtils globalHandler',
  'error cause',
];

const isNetworkFailure = error =>
  toAppError(error).reason === 'unreachable' || NETWORK_ERROR_MESSAGE.test(error?.message);

/** Drops a network failure, and replaces any message that could quote a document with its code. */
const filterEvent = event => {
  const { originalError, errors } = event;
  if (isNetworkFailure(originalError)) return false;
  const errorMessage = String(originalError?.reason ?? originalError?.code ?? '[REDACTED]');
  errors
    .filter(({ errorClass }) => !ENGINE_ERROR_CLASSES.includes(errorClass))
    .forEach(error => Object.assign(error, { errorMessage }));
  THROWN_VALUE_SECTIONS.forEach(section => event.clearMetadata(section));
  return true;
};

/**
 * Starts Bugsnag's JavaScript client. The native client, which MainApplication.kt and
 * AppDelegate.swift start in release builds, holds the API key and the breadcrumb types.
 */
export const startCrashReporter = () => {
  Bugsnag.start({ onError: filterEvent, onBreadcrumb: ({ type }) => type === 'manual' });
  return {
    leaveBreadcrumb: actionType => Bugsnag.leaveBreadcrumb(actionType),
    reportError: error => Bugsnag.notify(error),
  };
};
