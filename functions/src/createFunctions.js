import { CALLABLE_FUNCTION_NAME, FUNCTIONS_REGION } from '@kushal/domain/common/deployment.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';

import { JOBS, TRIGGERS } from './areas.js';
import { redactError } from './common/redactError.js';
import { invokeCallable } from './invokeCallable.js';

const STATUS_BY_REASON = {
  invalid_argument: 'invalid-argument',
  not_found: 'not-found',
  permission_denied: 'permission-denied',
  rate_limited: 'resource-exhausted',
  unauthenticated: 'unauthenticated',
};

const toHttpsError = ({ reason, details, message }) =>
  new HttpsError(STATUS_BY_REASON[reason] ?? 'failed-precondition', message, {
    ...details,
    reason,
  });

/** Google's front end appends the client address, so only the last entry is trustworthy. */
const getIpAddress = ({ headers }) =>
  headers['x-forwarded-for']?.split(',').at(-1).trim() ?? 'unknown';

/** The runtime logs whatever a function throws. */
const withRedactedErrors = run => async event => {
  try {
    await run(event);
  } catch (error) {
    throw redactError(error);
  }
};

const mapDefinitions = (definitions, createFunction) =>
  Object.fromEntries(
    Object.entries(definitions).map(([name, definition]) => [name, createFunction(definition)])
  );

/**
 * Builds the deployable functions. `getServices` is called at run time, when the configuration
 * and the `secrets` are available.
 */
export const createFunctions = ({ getServices, secrets = [] }) => {
  const options = { region: FUNCTIONS_REGION, memory: '1GiB', timeoutSeconds: 300, secrets };

  const callableFunction = onCall(options, async ({ data: body, auth, rawRequest }) => {
    try {
      const ipAddress = getIpAddress(rawRequest);
      return await invokeCallable(
        { name: body?.name, data: body?.data, auth, ipAddress },
        getServices()
      );
    } catch (error) {
      throw error instanceof DomainError ? toHttpsError(error) : redactError(error);
    }
  });

  return {
    [CALLABLE_FUNCTION_NAME]: callableFunction,
    jobs: mapDefinitions(JOBS, ({ intervalMinutes, run }) =>
      onSchedule(
        { ...options, schedule: `every ${intervalMinutes} minutes` },
        withRedactedErrors(() => run(getServices()))
      )
    ),
    triggers: mapDefinitions(TRIGGERS, ({ document, handleCreation }) =>
      onDocumentCreated(
        { ...options, document, retry: true },
        withRedactedErrors(({ params, data }) =>
          handleCreation({ params, data: data.data() }, getServices())
        )
      )
    ),
  };
};
