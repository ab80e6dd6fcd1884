import { DomainError } from '@kushal/domain/common/DomainError.js';

/** Settles as `promise` does, or rejects with `unreachable` after `timeoutMs`. */
export const withTimeout = (promise, timeoutMs) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new DomainError('unreachable')), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
