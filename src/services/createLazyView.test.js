import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createLazyView } from './createLazyView.js';

test('does not import the module before the first render', () => {
  const importModule = jest.fn();

  createLazyView(importModule, 'Text');

  expect(importModule).not.toHaveBeenCalled();
});

test('renders the named export with its props', async () => {
  const LazyText = createLazyView(async () => ({ Text }), 'Text');

  render(<LazyText testID="loaded-view" />);

  expect(await screen.findByTestId('loaded-view')).toBeOnTheScreen();
});
