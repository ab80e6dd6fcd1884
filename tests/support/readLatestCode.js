import { getPorts, LOOPBACK_HOST } from '../../dev/environment.js';

/** Returns the sign-in code in the newest message that the local SMTP server has for `address`. */
export const readLatestCode = async address => {
  const response = await fetch(`http://${LOOPBACK_HOST}:${getPorts().mailbox}/`);
  const messages = await response.json();
  return messages.find(({ to }) => to === address).text.match(/\d{6}/)[0];
};
