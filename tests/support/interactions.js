import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the enabled control with the accessible `name`, and presses it. */
export const pressControl = async (name, role = 'button') => {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
};

/** Waits for the input with `label`, and replaces its text. */
export const enterText = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
};
