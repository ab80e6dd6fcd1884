import { IDENTIFIER_SCHEMA } from '@kushal/domain/account/schemas.js';
import { DomainError } from '@kushal/domain/common/DomainError.js';
import { buildObjectSchema, LANGUAGE_SCHEMA } from '@kushal/domain/common/schemaTypes.js';
import { DAY_MS, HOUR_MS } from '@kushal/domain/common/time.js';

import { computeKeyedHash } from '../common/computeKeyedHash.js';
import { consumeRateLimit } from '../common/consumeRateLimit.js';
import { issueCode, parseIdentifier, revokeCode } from './signInCodes.js';

/** Mobile carriers put many users behind one IP address, so this limit is the higher one. */
const IP_ADDRESS_RATE_LIMIT = { limit: 60, windowMs: HOUR_MS };
const IDENTIFIER_RATE_LIMIT = { limit: 10, windowMs: HOUR_MS };

const MESSAGES = {
  en: code => `${code} is your Kushal code. It works for 10 minutes. Do not share it.`,
  bn: code => `${code} আপনার কুশল কোড। এটি 10 মিনিট কাজ করবে। কাউকে বলবেন না।`,
  hi: code => `${code} आपका कुशल कोड है। यह 10 मिनट तक चलेगा। इसे किसी को न बताएँ।`,
};

const consumeIdentifierLimit = async (identifier, services) => {
  const key = `signIn_${computeKeyedHash(identifier, services)}`;
  const isWithinLimit = await consumeRateLimit({ key, ...IDENTIFIER_RATE_LIMIT }, services);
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
  rateLimit: IP_ADDRESS_RATE_LIMIT,
  handle: async ({ data }, services) => {
    const { kind, value: to } = parseIdentifier(data.identifier);
    await consumeIdentifierLimit(to, services);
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
