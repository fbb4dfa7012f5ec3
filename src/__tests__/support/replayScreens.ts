import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';

export async function pressControl(
  role: 'radio' | 'switch',
  name: string | RegExp,
) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function expirePlan({ purchases }: TestServices) {
  await act(async () => purchases.expirePlan());
}
