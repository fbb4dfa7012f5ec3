import { act, fireEvent, screen } from '@testing-library/react-native';

export async function pressControl(
  role: 'button' | 'checkbox' | 'radio' | 'switch',
  name: string | RegExp,
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
