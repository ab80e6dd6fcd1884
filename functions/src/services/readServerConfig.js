const DEFAULT_DAILY_SMS_LIMIT = 2000;

/** Reads the server's settings from `environment`. Throws with the name of a missing one. */
export const readServerConfig = environment => {
  const requireSetting = name => {
    if (!environment[name]) throw new Error(`Missing required setting ${name}`);
    return environment[name];
  };
  const readList = name => environment[name]?.split(/[\s,]+/).filter(Boolean) ?? [];

  return {
    signInSecret: requireSetting('SIGN_IN_SECRET'),
    smtp: { url: requireSetting('SMTP_URL'), from: requireSetting('MAIL_FROM') },
    sms: environment.SMS_URL
      ? { url: environment.SMS_URL, token: requireSetting('SMS_TOKEN') }
      : null,
    dailySmsLimit: Number(environment.DAILY_SMS_LIMIT || DEFAULT_DAILY_SMS_LIMIT),
    upi: { payeeAddress: requireSetting('UPI_ADDRESS'), payeeName: requireSetting('UPI_NAME') },
    stunUrls: readList('STUN_URLS'),
    turn: environment.TURN_URLS
      ? { urls: readList('TURN_URLS'), secret: requireSetting('TURN_SECRET') }
      : null,
  };
};
