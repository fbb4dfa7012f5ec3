import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../support/pressControl';
import {
  getCurrentRouteName,
  openScreen,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp';

async function openProgram(plan: 'monthly' | null = null) {
  const services = await renderApp({ plan, preferences: { focus: 'rushing' } });
  await openScreen('Tabs', { screen: 'Program' });
  return services;
}

function getCheckbox(session: number) {
  return screen.getByRole('checkbox', { name: `Session ${session} done` });
}

async function toggleSession(session: number) {
  await pressControl('checkbox', `Session ${session} done`);
}

async function chooseGoal(name: RegExp) {
  await pressButton('Change goal');
  await pressControl('radio', name);
}

function getProgress(doneCount: number) {
  return screen.getByLabelText(`${doneCount} of 12 sessions done`, {
    includeHiddenElements: true,
  });
}

describe('sessions', () => {
  it('stay done after a restart', async () => {
    const services = await openProgram();
    await toggleSession(2);

    await restartApp(services);
    await openScreen('Tabs', { screen: 'Program' });

    expect(getCheckbox(2)).toBeChecked();
  });

  it('can be undone', async () => {
    await openProgram();
    await toggleSession(1);

    await toggleSession(1);

    expect(getCheckbox(1)).not.toBeChecked();
  });

  it('stay undone when the write fails', async () => {
    const { storage } = await openProgram();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Full'));

    await toggleSession(1);

    expect(screen.getByText('Your program was not saved')).toBeOnTheScreen();
    expect(getCheckbox(1)).not.toBeChecked();
  });

  it('start with the first one that is not done', async () => {
    await openProgram();
    await toggleSession(1);

    await pressButton('Start week 1, session 2');

    expect(getCurrentRouteName()).toBe('Drill');
  });

  it('earn a celebrated badge when all twelve are done', async () => {
    await openProgram('monthly');

    for (const week of [1, 2, 3, 4]) {
      await pressControl('radio', `Week ${week}`);
      for (const session of [1, 2, 3]) {
        await toggleSession(session);
      }
    }

    expect(await screen.findByText('Program done')).toBeOnTheScreen();
  });
});

describe("a session's drill", () => {
  it("shows the session's target", async () => {
    await openProgram();

    await pressButton(/^Session 2:/);

    expect(
      screen.getByText('Match your starting level in 2 of 4 rounds.'),
    ).toBeOnTheScreen();
  });

  it('returns to the program with the session marked done', async () => {
    await openProgram();
    await pressButton('Start week 1, session 1');

    await pressButton('Mark done');

    expect(getCheckbox(1)).toBeChecked();
  });

  it('stays open when the write fails', async () => {
    const { storage } = await openProgram();
    await pressButton('Start week 1, session 1');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(storage, 'setMany').mockRejectedValueOnce(new Error('Full'));

    await pressButton('Mark done');

    expect(getCurrentRouteName()).toBe('Drill');
  });

  it('cannot mark a PRO week after a lapse', async () => {
    const { purchases } = await openProgram('monthly');
    await pressControl('radio', 'Week 2');
    await pressButton(/^Session 1:/);

    await act(async () => purchases.expirePlan());

    expect(screen.queryByText('Mark done')).toBeNull();
  });
});

describe('changing the goal', () => {
  it('needs no question while nothing is done', async () => {
    await openProgram();

    await chooseGoal(/^A still head/);

    expect(await screen.findByText('4 weeks · Head')).toBeOnTheScreen();
  });

  it('keeps done sessions when the player declines', async () => {
    await openProgram();
    await toggleSession(1);

    await chooseGoal(/^A still head/);
    await pressButton('Keep my program');

    expect(getProgress(1)).toBeOnTheScreen();
  });

  it('clears done sessions when the player confirms', async () => {
    await openProgram();
    await toggleSession(1);

    await chooseGoal(/^A still head/);
    await pressButton('Clear and start again');

    expect(getProgress(0)).toBeOnTheScreen();
  });
});

describe('fullProgram', () => {
  it('lets a free player mark nothing in week 2', async () => {
    await openProgram();

    await pressControl('radio', 'Week 2, locked');

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('leads a free player from week 2 to the paywall', async () => {
    await openProgram();
    await pressControl('radio', 'Week 2, locked');

    await pressButton('Unlock weeks 2 to 4');

    expect(getCurrentRouteName()).toBe('Paywall');
  });

  it('lets a PRO player mark week 4', async () => {
    await openProgram('monthly');
    await pressControl('radio', 'Week 4');

    await toggleSession(3);

    expect(getCheckbox(3)).toBeChecked();
  });

  it('locks the open week when PRO lapses', async () => {
    const { purchases } = await openProgram('monthly');
    await pressControl('radio', 'Week 2');

    await act(async () => purchases.expirePlan());

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('keeps the done sessions of a locked week', async () => {
    const { purchases } = await openProgram('monthly');
    await pressControl('radio', 'Week 2');
    await toggleSession(1);

    await act(async () => purchases.expirePlan());

    expect(screen.getByText('Session 1 · Done')).toBeOnTheScreen();
  });
});
