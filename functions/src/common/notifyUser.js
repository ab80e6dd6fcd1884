import { getDocument } from './documents.js';

const sendUrgentText = async (userId, urgentText, { firestore, mailer, smsGateway }) => {
  const user = await getDocument(firestore.doc(`users/${userId}`));
  if (!user) return;
  const text = urgentText[user.language];
  if (user.phone && smsGateway) await smsGateway.sendMessage({ to: user.phone, text });
  else if (user.email) await mailer.sendMail({ to: user.email, subject: 'Kushal', text });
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
    urgentText && sendUrgentText(userId, urgentText, services),
  ]);
  outcomes
    .filter(({ status }) => status === 'rejected')
    .forEach(({ reason }) => {
      services.logger.error('Notification delivery failed', { type, errorCode: reason.code });
    });
};
