import path from 'node:path';
import { isChestVisible, type Scene } from '../../dev/synthetic/scene';
import { METRIC_NAMES, type RoundMeasurement } from '../../src/analysis/types';
import { formatNumber, formatQuality, getReleaseTimes } from './checks';
import type { JobResult } from './types';

export type RoundScore = Pick<
  RoundMeasurement,
  'consistencyIndex' | 'metrics' | 'darts'
>;

export function formatRound(label: string, round: RoundScore): string {
  const spreads = METRIC_NAMES.map(
    name => `${name} ${formatNumber(round.metrics[name]?.spread ?? NaN, 2)}`,
  );
  const times = round.darts.map(
    dart => `${dart.startMs.toFixed(0)}-${dart.releaseMs.toFixed(0)}`,
  );
  return `  ${label.padEnd(8)} index ${round.consistencyIndex}, ${spreads.join(', ')}, darts ${times.join(' ')}`;
}

export function formatScene(scene: Scene): string {
  const { camera, player, style, room } = scene;
  return [
    `${player.hand} hand`,
    `${player.heightCm} cm`,
    isChestVisible(scene) ? 'chest view' : 'back view',
    `${camera.width}x${camera.height} at ${camera.distanceM.toFixed(1)} m`,
    `backswing ${style.backswingDeg} deg`,
    `${style.pumpCount} pumps`,
    room.isCluttered ? 'cluttered' : 'plain wall',
  ].join(', ');
}

export function formatResult(name: string, result: JobResult): string {
  const releases = getReleaseTimes(result.throws).map(Math.round);
  return [
    `${name}: ${path.relative('.', result.videoPath)}`,
    `  ${formatQuality(result)}; releases [${releases.join(' ')}]; hand ${result.detectedHand}; ${result.stats.inferenceCount} inferences`,
    ...result.rounds.map(round => formatRound('measured', round)),
  ].join('\n');
}
