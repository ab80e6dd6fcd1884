const STACK_FRAME = /^\s+at /;

/**
 * Returns an error with only the class, code and stack frames of `error`. A library's message can
 * quote a document's path or fields, and so a phone number, a message or a health detail.
 */
export const redactError = error => {
  const { name = 'Error', code = null, message = '', stack = '' } = error ?? {};
  const redactedError = new Error(`Unexpected ${name} with code ${code}`);
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
};
