import { requireDocument } from '../common/documents.js';
import { getThreadReference, requireSide } from './threads.js';

/** Sets the caller's own block. While either side's block is set, neither can send a message. */
export const setThreadBlocked = async ({ caller, data }, services) => {
  const side = requireSide(data, caller);
  const reference = getThreadReference(data, services);
  await requireDocument(reference);
  await reference.update({ [`blockedBy.${side}`]: data.isBlocked });
  return {};
};
