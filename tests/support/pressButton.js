import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button with the accessible `name`, and presses it. */
export const pressButton = async name =>
  fireEvent.press(await screen.findByRole('button', { name }));
