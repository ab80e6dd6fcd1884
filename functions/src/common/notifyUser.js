import { getDocument } from './documents.js';

const logDeliveryFailure = (error, type, { logger }) =>
  logger.error('Notification delivery failed', { type, errorCode: error.code });

/** Sends an SMS, or an e-mail when the user has no phone number or the SMS fails. */
const sendUrgentText = async (userId, { type, urgentText }, services) => {
  const { firestore, mailer, smsGateway } = services;
  const user = await getDocument(firestore.doc(`users/${userId}`));
  if (!user) return;
  const text = urgentText[user.language];
  if (user.phone && smsGateway) {
    try {
      await smsGateway.sendMessage({ to: user.phone, text });
      return;
    } catch (error) {
      logDeliveryFailure(error, type, services);
    }
  }
  if (user.email) await mailer.sendMail({ to: user.email, subject: 'Kushal', text });
};

/**
 * Tells a user about a committed change. A delivery failure is logged and never thrown.
 *
 * The inbox shows the translation `<area>:notifications.<type>` with `params`, and opens `route`
 * (`{ name, params }`). `urgentText` (`{ en, bn, hi }`, with no health details) also goes by SMS
 * or e-mail.
 */
export const notifyUser = async (
  userId,
  { area, type, params = {}, route, urgentText },
  services
) => {
  const outcomes = await Promise.allSettled([
    services.pushGateway.send(userId, { area, type, params, route }),
    urgentText && sendUrgentText(userId, { type, urgentText }, services),
  ]);
  outcomes
    .filter(({ status }) => status === 'rejected')
    .forEach(({ reason }) => logDeliveryFailure(reason, type, services));
};
