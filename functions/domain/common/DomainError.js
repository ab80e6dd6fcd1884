/**
 * A refusal that the app can explain. `reason` is a stable snake_case code that maps to a
 * translated message, and `details` holds the JSON values that the message or the page needs.
 */
export class DomainError extends Error {
  constructor(reason, details = {}) {
    super(`Request refused with reason ${reason}`);
    this.name = 'DomainError';
    this.reason = reason;
    this.details = details;
  }
}
