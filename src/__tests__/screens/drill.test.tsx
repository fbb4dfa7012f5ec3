import { screen } from '@testing-library/react-native';
import { getDrill } from '../../coaching/drills';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
} from '../support/renderApp';

describe('Drill', () => {
  const drill = getDrill('levelLine');

  beforeEach(async () => {
    await renderApp();
    await openScreen('Drill', { drillId: drill.id });
  });

  it('shows the steps and the target', () => {
    for (const text of [...drill.steps, drill.target]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('describes its diagram', () => {
    expect(screen.getByRole('img', { name: /level band/ })).toBeOnTheScreen();
  });

  it('starts a recording', async () => {
    await pressButton('Record a round');

    expect(getCurrentRouteName()).toBe('Capture');
  });
});
