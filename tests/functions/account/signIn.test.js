import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kushal/domain/common/time.js';

import { setUpServer, TEST_START_TIME } from '../../support/setUpServer.js';

const server = setUpServer();

const EMAIL = 'rina@example.com';

const requestCode = async (identifier = EMAIL, ipAddress = undefined) => {
  await server.call(null, 'requestSignInCode', { identifier, language: 'en' }, ipAddress);
  const { mailer, smsGateway } = server.services;
  const messages = identifier.includes('@') ? mailer.sentMails : smsGateway.sentMessages;
  return messages.at(-1).text.slice(0, 6);
};

const verifyCode = (code, identifier = EMAIL) =>
  server.call(null, 'verifySignInCode', { identifier, code, language: 'bn' });

const readToken = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));

const signIn = async identifier =>
  readToken(await verifyCode(await requestCode(identifier), identifier));

const getWrongCode = code => (code === '000000' ? '000001' : '000000');

const submitWrongCodes = (code, guessCount) =>
  Promise.all(
    Array.from({ length: guessCount }, () =>
      verifyCode(getWrongCode(code)).catch(error => error.reason)
    )
  );

describe('a first sign-in', () => {
  test('creates a patient without consent, in the language of the device', async () => {
    const { uid } = await signIn(EMAIL);

    expect(await server.getDocument(`users/${uid}`)).toMatchObject({
      authId: uid,
      role: 'patient',
      email: EMAIL,
      language: 'bn',
      consentedAt: null,
    });
  });

  test('creates the self profile and nothing else', async () => {
    await signIn(EMAIL);

    const collections = await server.services.firestore.listCollections();
    expect(collections.map(({ id }) => id)).toEqual([
      'profiles',
      'rateLimits',
      'signInCodes',
      'signInIdentifiers',
      'users',
    ]);
    expect(await server.listDocuments('profiles')).toMatchObject([{ relation: 'self' }]);
  });

  test('is completed by a name and consent', async () => {
    const { uid } = await signIn(EMAIL);

    await server.call({ id: uid, role: 'patient' }, 'completeSignUp', { name: 'Rina Das' });

    expect(await server.getDocument(`users/${uid}`)).toMatchObject({
      consentedAt: TEST_START_TIME,
    });
    expect(await server.getDocument(`profiles/${uid}_self`)).toMatchObject({ name: 'Rina Das' });
  });
});

describe('an identifier', () => {
  test.each([
    ['98300 00000', '+91-9830000000'],
    ['98300 00000', '09830000000'],
    ['Rina@Example.com', 'rina@example.com'],
  ])('%s and %s are one user', async (first, second) => {
    expect((await signIn(first)).uid).toBe((await signIn(second)).uid);
  });

  test('outside India gets no SMS', async () => {
    await expect(requestCode('+447700900000')).rejects.toMatchObject({
      reason: 'invalid_identifier',
    });
  });

  test('gets the same response with and without an account', async () => {
    await server.createUser({ email: EMAIL });
    const getOutcomes = async identifier => [
      await server.call(null, 'requestSignInCode', { identifier, language: 'en' }),
      await verifyCode(
        getWrongCode(server.services.mailer.sentMails.at(-1).text.slice(0, 6)),
        identifier
      ).catch(error => error.reason),
    ];

    expect(await getOutcomes(EMAIL)).toEqual(await getOutcomes('nobody@example.com'));
  });
});

describe('a code', () => {
  test('gives a token with the stored role', async () => {
    await server.createUser({ email: EMAIL, role: 'operator' });

    expect((await signIn(EMAIL)).claims).toEqual({ role: 'operator' });
  });

  test('is stored only as a hash, without its identifier', async () => {
    await requestCode();

    const [{ id, expireAt, ...fields }] = await server.listDocuments('signInCodes');
    const hashPattern = /^[0-9a-f]{64}$/;
    expect(id).toMatch(hashPattern);
    expect(fields).toEqual({
      codeHash: expect.stringMatching(hashPattern),
      issuedAt: TEST_START_TIME,
      attemptCount: 0,
      failureTimes: [],
    });
  });

  test('is accepted 1 ms before 10 minutes', async () => {
    const code = await requestCode();
    server.setTime(TEST_START_TIME + 10 * MINUTE_MS - 1);

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('expires after 10 minutes', async () => {
    const code = await requestCode();
    server.setTime(TEST_START_TIME + 10 * MINUTE_MS);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code_expired' });
  });

  test('is accepted once when it is submitted twice concurrently', async () => {
    const code = await requestCode();

    const outcomes = await Promise.allSettled([verifyCode(code), verifyCode(code)]);

    expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('is checked against only 5 of 20 concurrent guesses', async () => {
    const reasons = await submitWrongCodes(await requestCode(), 20);

    expect(reasons.filter(reason => reason === 'code_incorrect')).toHaveLength(5);
  });

  test('is refused after 5 wrong guesses', async () => {
    const code = await requestCode();
    await submitWrongCodes(code, 5);

    await expect(verifyCode(code)).rejects.toMatchObject({ reason: 'code_attempts_exceeded' });
  });

  test('does not sign in another identifier', async () => {
    await expect(verifyCode(await requestCode(), 'other@example.com')).rejects.toMatchObject({
      reason: 'code_expired',
    });
  });
});

describe('limits', () => {
  const failThreeCodes = async () => {
    for (const minute of [0, 1, 2]) {
      server.setTime(TEST_START_TIME + minute * MINUTE_MS);
      await submitWrongCodes(await requestCode(), 5);
    }
  };

  test('a second code within 30 seconds is refused', async () => {
    await requestCode();

    await expect(requestCode()).rejects.toMatchObject({ reason: 'resend_too_soon' });
  });

  test('15 failures across codes lock the identifier', async () => {
    await failThreeCodes();
    server.setTime(TEST_START_TIME + 2 * HOUR_MS);

    await expect(requestCode()).rejects.toMatchObject({ reason: 'identifier_locked' });
  });

  test('a lock ends after a day', async () => {
    await failThreeCodes();
    server.setTime(TEST_START_TIME + DAY_MS + HOUR_MS);

    await expect(signIn(EMAIL)).resolves.toHaveProperty('uid');
  });

  test('one caller gets 60 codes an hour', async () => {
    for (let index = 0; index < 60; index += 1) await requestCode(`user${index}@example.com`);

    await expect(requestCode()).rejects.toMatchObject({ reason: 'rate_limited' });
    await expect(requestCode(EMAIL, '127.0.0.2')).resolves.toHaveLength(6);
  });

  test('the daily cap stops SMS and leaves e-mail working', async () => {
    server.services.config = { ...server.services.config, dailySmsLimit: 1 };
    await requestCode('9830000001');

    await expect(requestCode('9830000002')).rejects.toMatchObject({ reason: 'sms_unavailable' });
    await expect(requestCode()).resolves.toHaveLength(6);
  });

  test('without an SMS gateway, sign-in offers e-mail only', async () => {
    server.services.smsGateway = null;

    expect(await server.call(null, 'getSignInOptions')).toEqual({ isSmsEnabled: false });
  });
});

describe('a failed delivery', () => {
  beforeEach(() => {
    server.services.mailer.sendMail.mockImplementationOnce(async ({ to, text }) => {
      throw new Error(`Rejected ${to}: ${text}`);
    });
  });

  test('can be retried at once', async () => {
    await expect(requestCode()).rejects.toMatchObject({ reason: 'code_not_sent' });

    await expect(signIn(EMAIL)).resolves.toHaveProperty('uid');
  });

  test('is logged without the code or the identifier', async () => {
    await requestCode().catch(() => {});

    expect(server.services.logger.error.mock.calls).toEqual([
      ['Sign-in code delivery failed', { kind: 'email' }],
    ]);
  });
});

describe('a second identifier', () => {
  const addPhone = async user =>
    server.call(user, 'addSignInIdentifier', {
      identifier: '9830000000',
      code: await requestCode('9830000000'),
    });

  test('signs in to the same user', async () => {
    const user = await server.createUser();

    await addPhone(user);

    expect((await signIn('9830000000')).uid).toBe(user.id);
  });

  test('is refused when it belongs to another user', async () => {
    await server.createUser({ phone: '+919830000000' });

    await expect(addPhone(await server.createUser())).rejects.toMatchObject({
      reason: 'identifier_in_use',
    });
  });

  test('does not replace one of the same kind', async () => {
    const user = await server.createUser({ phone: '+919830000001' });

    await expect(addPhone(user)).rejects.toMatchObject({ reason: 'identifier_kind_present' });
  });
});

test('a refreshed session has the role that the server stores now', async () => {
  const user = await server.createUser({ role: 'patient' });

  const session = await server.call({ ...user, role: 'operator' }, 'refreshSession');

  expect(readToken(session).claims).toEqual({ role: 'patient' });
});
