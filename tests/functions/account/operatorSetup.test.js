import { grantOperator, revokeOperator } from '../../../functions/src/account/grantOperator.js';
import { setUpServer } from '../../support/setUpServer.js';

const server = setUpServer();

const saveAreas = (user, pinCodes, active = true) =>
  server.call(user, 'saveServiceAreas', { pinCodes, active });

test('grants the operator role by a phone number as typed', async () => {
  const { id } = await server.createUser({ phone: '+919830000000' });

  await grantOperator('98300 00000', server.services);

  expect(await server.getDocument(`users/${id}`)).toMatchObject({ role: 'operator' });
});

test('names an identifier that has no user', async () => {
  await expect(grantOperator('nobody@example.com', server.services)).rejects.toThrow(
    'No user has signed in as nobody@example.com'
  );
});

test('a revoked operator is refused although the token has the claim', async () => {
  const operator = await server.createUser({ role: 'operator' });

  await revokeOperator(operator.email, server.services);

  await expect(saveAreas(operator, ['700019'])).rejects.toMatchObject({
    reason: 'permission_denied',
  });
});

test('counts only the pin codes that changed', async () => {
  const operator = await server.createUser({ role: 'operator' });
  await saveAreas(operator, ['700019']);

  expect(await saveAreas(operator, ['700019', '700029'])).toEqual({ changedCount: 1 });
});

test('deactivates a pin code', async () => {
  await server.writeDocuments({ 'serviceAreas/700019': { pinCode: '700019', active: true } });

  await saveAreas(await server.createUser({ role: 'operator' }), ['700019'], false);

  expect(await server.getDocument('serviceAreas/700019')).toMatchObject({ active: false });
});

test('records who added which pin codes', async () => {
  const operator = await server.createUser({ role: 'operator' });

  await saveAreas(operator, ['700019']);

  expect(await server.listDocuments('auditEvents')).toMatchObject([
    {
      actorId: operator.id,
      before: { active: false },
      after: { active: true, pinCodes: ['700019'] },
    },
  ]);
});
