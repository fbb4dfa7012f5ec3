import { act } from '@testing-library/react-native';
import type { TestServices } from './createTestServices';

export async function expirePlan({ purchases }: TestServices) {
  await act(async () => purchases.expirePlan());
}
