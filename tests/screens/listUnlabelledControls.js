import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

/** Host components whose role is implicit. */
const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch'];

/** An icon is a private-use character, which a screen reader cannot pronounce. */
const READABLE_CHARACTER = /[\p{L}\p{N}]/u;

const isControl = ({ type, props }) =>
  typeof type === 'string' && Boolean(INPUT_TYPES.includes(type) || props.onClick || props.onPress);

const getText = node => (typeof node === 'string' ? node : node.children.map(getText).join(''));

const getRole = ({ type, props }) =>
  INPUT_TYPES.includes(type) ? type : (props.role ?? props.accessibilityRole);

const getName = element =>
  element.props['aria-label'] ?? element.props.accessibilityLabel ?? getText(element);

/** Describes each pressable or input on the screen that lacks a role or an accessible name. */
export const listUnlabelledControls = () =>
  screen.UNSAFE_root.findAll(isControl)
    .filter(element => !isHiddenFromAccessibility(element))
    .map(element => ({ role: getRole(element), name: getName(element) }))
    .filter(({ role, name }) => !role || !READABLE_CHARACTER.test(name))
    .map(({ role, name }) => `control with role ${role} and name "${name}"`);
