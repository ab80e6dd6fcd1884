export const getSmsMailAddress = phoneNumber => `${phoneNumber}@sms.example`;

/** An SmsGateway that delivers each message to the local SMTP server. */
export const createMailSmsGateway = mailer => ({
  sendMessage: ({ to, text }) =>
    mailer.sendMail({ to: getSmsMailAddress(to), subject: 'SMS', text }),
});
