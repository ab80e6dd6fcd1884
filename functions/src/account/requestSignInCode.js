import { IDENTIFIER_SCHEMA } from '@kushal/domain/account/schemas.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildObjectSchema, LANGUAGE_SCHEMA } from '@kushal/domain/common/schemaTypes.js';
import { DAY_MS, HOUR_MS } from '@kushal/domain/common/time.js';

import { consumeRateLimit } from '../common/consumeRateLimit.js';
import { computeKeyedHash, issueCode, parseIdentifier, revokeCode } from './signInCodes.js';

/** Mobile carriers put many users behind one address, so this limit is the looser one. */
const HOURLY_LIMIT_PER_ADDRESS = 60;
const HOURLY_LIMIT_PER_IDENTIFIER = 10;

const MESSAGES = {
  en: code => `${code} is your Kushal code. It works for 10 minutes. Do not share it.`,
  bn: code => `${code} আপনার কুশল কোড। এটি 10 মিনিট কাজ করবে। কাউকে বলবেন না।`,
  hi: code => `${code} आपका कुशल कोड है। यह 10 मिनट तक चलेगा। इसे किसी को न बताएँ।`,
};

const checkHourlyLimit = async (subject, limit, services) => {
  const key = `signIn_${computeKeyedHash(subject, services)}`;
  const isWithinLimit = await consumeRateLimit({ key, limit, windowMs: HOUR_MS }, services);
  if (!isWithinLimit) throw new DomainError('rate_limited');
};

const sendSms = async (to, text, services) => {
  const dailyLimit = { key: 'signInSms', limit: services.config.dailySmsLimit, windowMs: DAY_MS };
  const isAvailable = services.smsGateway && (await consumeRateLimit(dailyLimit, services));
  if (!isAvailable) throw new DomainError('sms_unavailable');
  await services.smsGateway.sendMessage({ to, text });
};

/** Sends a code. It never looks an account up, so its response cannot reveal one. */
export const requestSignInCode = {
  access: 'public',
  schema: buildObjectSchema({ identifier: IDENTIFIER_SCHEMA, language: LANGUAGE_SCHEMA }),
  handle: async ({ data, ipAddress }, services) => {
    const { kind, value: to } = parseIdentifier(data.identifier);
    await checkHourlyLimit(ipAddress, HOURLY_LIMIT_PER_ADDRESS, services);
    await checkHourlyLimit(to, HOURLY_LIMIT_PER_IDENTIFIER, services);
    const text = MESSAGES[data.language](await issueCode(to, services));

    try {
      if (kind === 'phone') await sendSms(to, text, services);
      else await services.mailer.sendMail({ to, subject: 'Kushal', text });
    } catch (error) {
      await revokeCode(to, services);
      if (error instanceof DomainError) throw error;
      services.logger.error('Sign-in code delivery failed', { kind, errorCode: error.code });
      throw new DomainError('code_not_sent');
    }
  },
};
