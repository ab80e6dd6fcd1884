import nodemailer from 'nodemailer';

const TIMEOUT_MS = 5000;

/** Sends plain-text e-mail through the SMTP server at `url`, such as smtps://user:pass@host. */
export const createSmtpMailer = ({ url, from }) => {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    sendMail: async ({ to, subject, text }) => {
      await transport.sendMail({ from, to, subject, text });
    },
  };
};
