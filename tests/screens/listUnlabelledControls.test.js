import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

import { Icon } from '../../src/widgets/Icon.js';
import { listUnlabelledControls } from './listUnlabelledControls.js';

const TEXT = <Text>Save</Text>;
const ICON = <Icon name="plus" />;

test.each([
  ['a pressable with no role', <Pressable onPress={jest.fn()}>{TEXT}</Pressable>],
  ['a button with only an icon', <Pressable role="button">{ICON}</Pressable>],
  ['an input with only a placeholder', <TextInput placeholder="Name" />],
])('%s is listed', (description, element) => {
  render(element);

  expect(listUnlabelledControls()).toHaveLength(1);
});

test.each([
  ['a button with text', <Pressable role="button">{TEXT}</Pressable>],
  ['an input with a label', <TextInput aria-label="Name" />],
])('%s is not listed', (description, element) => {
  render(element);

  expect(listUnlabelledControls()).toEqual([]);
});
