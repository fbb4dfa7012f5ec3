import { getDrill } from '../../coaching/drills';
import { addDays } from '../../coaching/localDay';
import { createProgram } from '../../coaching/program';
import {
  computeStartingLevel,
  describeTarget,
  getProgramSeries,
} from '../../coaching/programTargets';
import type { Units } from '../../storage/schemas';
import {
  createMetrics,
  createRoundsOn,
  FIRST_DAY,
} from '../support/progressFactories';

const DAY_BEFORE = addDays(FIRST_DAY, -1);
const program = createProgram('release', [], FIRST_DAY);

function createReleaseRounds(day: string, count: number, release: number) {
  return createRoundsOn(day, count, { metrics: createMetrics({ release }) });
}

function getTargets(startingLevel: number | null, units: Units = 'metric') {
  return program.sessions.map(session =>
    describeTarget(session, getProgramSeries(program), startingLevel, units),
  );
}

describe('createProgram', () => {
  it('has four weeks of three sessions', () => {
    expect(program.sessions.map(({ programWeek }) => programWeek)).toEqual([
      1, 1, 1, 2, 2, 2, 3, 3, 3, 4, 4, 4,
    ]);
  });

  it.each([
    ['droppingElbow', 'elbow'],
    ['rushing', 'rhythm'],
    ['movingHead', 'head'],
    ['release', 'release'],
  ] as const)('trains the goal %s with four %s drills', (goal, area) => {
    const { sessions } = createProgram(goal, [], FIRST_DAY);

    const drillIds = [...new Set(sessions.map(({ drillId }) => drillId))];

    expect(drillIds.map(id => getDrill(id).area)).toEqual(Array(4).fill(area));
  });

  it('trains the weakest area when the goal is none', () => {
    const metrics = createMetrics({ elbowAngle: 9 });
    const rounds = createRoundsOn(DAY_BEFORE, 5, { metrics });

    expect(createProgram('none', rounds, FIRST_DAY).metricName).toBe(
      'elbowAngle',
    );
  });
});

describe('computeStartingLevel', () => {
  it('is null before three rounds', () => {
    const rounds = createReleaseRounds(DAY_BEFORE, 2, 3);

    expect(computeStartingLevel(program, rounds)).toBeNull();
  });

  it('uses the last 15 rounds before the first day', () => {
    const rounds = [
      ...createReleaseRounds(addDays(FIRST_DAY, -9), 5, 6),
      ...createReleaseRounds(DAY_BEFORE, 15, 3),
      ...createReleaseRounds(FIRST_DAY, 5, 1),
    ];

    expect(computeStartingLevel(program, rounds)).toBe(3);
  });

  it('uses the first three rounds of a player who started with none', () => {
    const rounds = [
      ...createReleaseRounds(FIRST_DAY, 3, 4),
      ...createReleaseRounds(addDays(FIRST_DAY, 1), 5, 1),
    ];

    expect(computeStartingLevel(program, rounds)).toBe(4);
  });
});

describe('describeTarget', () => {
  it("starts at the player's own level", () => {
    expect(getTargets(3)[0]).toBe(
      'Release point within ±3.0\u00A0cm in 1 of 3 rounds.',
    );
  });

  it('ends a fifth below it', () => {
    expect(getTargets(3)[11]).toBe(
      'Release point within ±2.4\u00A0cm in 3 of 5 rounds.',
    );
  });

  it("uses the player's units", () => {
    expect(getTargets(2.54, 'imperial')[0]).toContain('±1.00\u00A0in');
  });

  it('never asks for zero', () => {
    expect(getTargets(0)[11]).toContain('±0.2\u00A0cm');
  });

  it('first asks a player without rounds to record some', () => {
    expect(getTargets(null)[0]).toBe(
      'Record 3 rounds to find your starting level.',
    );
  });

  it('is relative while the starting level is unknown', () => {
    expect(getTargets(null)[11]).toBe(
      'Beat your starting level by 20% in 3 of 5 rounds.',
    );
  });
});
