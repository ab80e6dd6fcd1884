import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/interactions.js';
import { setUpClient } from '../support/setUpClient.js';

const { renderApp } = setUpClient();

test('acceptance check 12: with the language set to Bengali, Home has Bengali labels', async () => {
  await renderApp({ isOnboarded: false });

  await pressControl('বাংলা', 'radio');
  await pressControl('এগিয়ে যান');
  await pressControl('এখন নয়');

  expect(await screen.findByText('ওষুধ ও ডাক্তার খুঁজুন')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'জরুরি' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'হোম' })).toBeOnTheScreen();
});
