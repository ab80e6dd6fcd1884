import { Linking } from 'react-native';

import { linking } from './linking.js';

test('returns true when an app opens the URL', async () => {
  Linking.openURL.mockResolvedValue(undefined);

  expect(await linking.openUrl('tel:112')).toBe(true);
});

test('returns false when no app handles the URL', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));

  expect(await linking.openUrl('upi://pay')).toBe(false);
});
