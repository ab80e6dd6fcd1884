import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { enterText, pressControl } from '../../../tests/support/interactions.js';
import { setUpClient } from '../../../tests/support/setUpClient.js';
import { TIP_ROUTES } from '../../routes/tips.js';

const { server, renderApp } = setUpClient();

const route = { name: TIP_ROUTES.TIPS };

test('an article shows when to see a doctor', async () => {
  await renderApp({ route });

  await pressControl(/Easing a common cold/);

  expect(await screen.findByText(/See a doctor if you are short of breath/)).toBeOnTheScreen();
});

test('a topic hides the articles of other topics', async () => {
  await renderApp({ route });

  await pressControl('Children');

  await screen.findByText('When your child has a fever');
  expect(screen.queryByText('Easing a common cold')).not.toBeOnTheScreen();
});

test('a Bengali reader gets the English version of an untranslated article', async () => {
  const articleId = randomUUID();
  await server.call(await server.createUser({ role: 'operator' }), 'saveTip', {
    articleId,
    language: 'en',
    topic: 'seasonal',
    title: articleId,
    body: 'Drink water.',
    doctorNote: 'If faint.',
    isPublished: true,
  });

  await renderApp({ route, language: 'bn' });

  expect(await screen.findByText(articleId)).toBeOnTheScreen();
  expect(screen.getByText('সর্দি-কাশিতে আরাম')).toBeOnTheScreen();
});

test('an operator’s new tip is listed as a draft', async () => {
  const title = randomUUID();
  await renderApp({
    user: await server.createUser({ role: 'operator' }),
    route: { name: TIP_ROUTES.TIP_ADMIN },
  });

  await pressControl('New tip');
  await pressControl('This season');
  await enterText('Title', title);
  await enterText('Article', 'Drink water.');
  await enterText('When to see a doctor', 'If faint.');
  await pressControl('Save draft');

  expect(await screen.findByRole('button', { name: new RegExp(title) })).toHaveTextContent(/Draft/);
});
