/**
 * Fits `CONFIDENCE_CALIBRATIONS` on the train2017 photos of a COCO keypoint
 * directory, and checks the fit on its val2017 photos.
 *
 *   npx tsx scripts/calibrateConfidence.ts <directory with annotations.json>
 */
import { decode } from 'jpeg-js';
import fs from 'node:fs';
import path from 'node:path';
import { NodeInferenceService } from '../dev/node/NodeInferenceService';
import { calibrateScore } from '../src/analysis/pose/estimatePose';
import { cropImage } from '../src/analysis/frames/image';
import { computeMean, computeSum } from '../src/analysis/statistics';
import type { ConfidenceCalibration } from '../src/analysis/thresholds';
import type { ModelName } from '../src/services/InferenceService';

/** COCO's tolerance for the shoulders, elbows and wrists, by keypoint index. */
const ARM_SIGMAS = new Map([
  [5, 0.079],
  [6, 0.079],
  [7, 0.072],
  [8, 0.072],
  [9, 0.062],
  [10, 0.062],
]);

/** A keypoint is correct at this object keypoint similarity or above. */
const MIN_SIMILARITY = 0.75;

/** The side of the square crop, as a multiple of the longer side of the person's box. */
const CROP_SCALE = 1.25;

interface Annotations {
  images: { id: number; file_name: string; split: string }[];
  annotations: {
    image_id: number;
    bbox: number[];
    area: number;
    keypoints: number[];
  }[];
}

interface Observation {
  score: number;
  isCorrect: boolean;
}

const inference = new NodeInferenceService();

async function collectObservations(
  directory: string,
  modelName: ModelName,
  split: string,
): Promise<Observation[]> {
  const coco: Annotations = JSON.parse(
    fs.readFileSync(path.join(directory, 'annotations.json'), 'utf8'),
  );
  const observations: Observation[] = [];
  for (const photo of coco.images.filter(image => image.split === split)) {
    const pixels = decode(
      fs.readFileSync(path.join(directory, photo.file_name)),
      { useTArray: true },
    );
    const people = coco.annotations.filter(
      ({ image_id }) => image_id === photo.id,
    );
    for (const { bbox, area, keypoints } of people) {
      const side = Math.round(Math.max(bbox[2], bbox[3]) * CROP_SCALE);
      const x = Math.round(bbox[0] + (bbox[2] - side) / 2);
      const y = Math.round(bbox[1] + (bbox[3] - side) / 2);
      const { data } = cropImage(
        { ...pixels, channelCount: 4 },
        {
          x,
          y,
          width: side,
          height: side,
        },
      );
      const output = await inference.runModel(modelName, {
        data,
        dims: [1, side, side, 4],
      });
      for (const [index, sigma] of ARM_SIGMAS) {
        const [labelX, labelY, visibility] = keypoints.slice(index * 3);
        const [v, u, score] = output.subarray(index * 3);
        const error = Math.hypot(x + u * side - labelX, y + v * side - labelY);
        const similarity = Math.exp(-(error ** 2) / (8 * area * sigma ** 2));
        if (visibility > 0) {
          observations.push({ score, isCorrect: similarity >= MIN_SIMILARITY });
        }
      }
    }
  }
  return observations;
}

function computeLogLoss(
  observations: Observation[],
  calibration: ConfidenceCalibration,
): number {
  return -computeSum(
    observations.map(({ score, isCorrect }) => {
      const probability = calibrateScore(score, calibration);
      return Math.log(isCorrect ? probability : 1 - probability);
    }),
  );
}

/** Maximises the likelihood by grid search. */
function fitCalibration(observations: Observation[]): ConfidenceCalibration {
  const grid = Array.from({ length: 50 }, (_, step) => step + 1);
  return grid
    .flatMap(row =>
      grid.map(column => ({ midpoint: row / 100, slope: column / 10 })),
    )
    .map(calibration => ({
      calibration,
      loss: computeLogLoss(observations, calibration),
    }))
    .sort((a, b) => a.loss - b.loss)[0].calibration;
}

function printReliability(
  observations: Observation[],
  calibration: ConfidenceCalibration,
): void {
  const rows = [0, 0.25, 0.5, 0.75].map(lowerBound => {
    const bin = observations
      .map(({ score, isCorrect }) => ({
        confidence: calibrateScore(score, calibration),
        isCorrect,
      }))
      .filter(
        ({ confidence }) =>
          confidence >= lowerBound && confidence < lowerBound + 0.25,
      );
    return {
      count: bin.length,
      meanConfidence: computeMean(bin.map(entry => entry.confidence)).toFixed(
        2,
      ),
      correctShare: computeMean(
        bin.map(entry => Number(entry.isCorrect)),
      ).toFixed(2),
    };
  });
  console.table(rows);
}

async function runCalibration(directory: string): Promise<void> {
  for (const modelName of ['movenet_thunder', 'movenet_lightning'] as const) {
    const calibration = fitCalibration(
      await collectObservations(directory, modelName, 'train2017'),
    );
    console.log(modelName, calibration);
    printReliability(
      await collectObservations(directory, modelName, 'val2017'),
      calibration,
    );
  }
}

if (process.argv.length !== 3) {
  console.error(
    'Usage: tsx scripts/calibrateConfidence.ts <directory with annotations.json>',
  );
  process.exit(2);
}
runCalibration(process.argv[2]);
