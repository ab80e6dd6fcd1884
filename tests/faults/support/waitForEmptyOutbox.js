import { selectOutboxEntries } from '../../../src/selectors/outbox.js';
import { waitForAssertion } from './waitForAssertion.js';

export const waitForEmptyOutbox = store =>
  waitForAssertion(() => expect(selectOutboxEntries(store.getState())).toEqual([]));
