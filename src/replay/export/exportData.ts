import type { DartMotion, MetricName, PoseFrame } from '../../analysis/types';
import type { FileService } from '../../services/FileService';
import type { Recording, Round } from '../../storage/schemas';
import { createExportFile, type ExportTask } from './exportFile';
import { createExportFileName } from './fileName';

/** Increases when a field is removed or changes its meaning. docs/replay-and-export.md lists the fields. */
const FORMAT_VERSION = 1;

const REQUIRED_BYTES = 5e6;

interface RoundData {
  round: Round;
  recording: Recording;
  weakest: MetricName;
  motions: DartMotion[];
  /** Those of the whole recording. */
  poseFrames: PoseFrame[];
}

/** Returns the content of each file in the package, by file name. */
function createDocuments({
  round,
  recording,
  weakest,
  motions,
  poseFrames,
}: RoundData): Record<string, unknown> {
  const { darts, ...roundFields } = round;
  const { width, height, fps, durationMs } = recording;
  const sampleTimesMs = motions.flat().map(({ t }) => t);
  const startMs = Math.min(round.startMs, ...sampleTimesMs);
  const endMs = Math.max(round.endMs, ...sampleTimesMs);
  return {
    'round.json': {
      formatVersion: FORMAT_VERSION,
      ...roundFields,
      weakest,
      video: { width, height, fps, durationMs },
    },
    'darts.json': darts.map((dart, index) => ({
      id: `${round.id}-dart-${dart.index}`,
      roundId: round.id,
      ...dart,
      handPath: motions[index].map(({ t, wrist }) => ({ t, ...wrist })),
    })),
    'pose-frames.json': poseFrames
      .filter(({ t }) => t >= startMs && t <= endMs)
      .map(frame => ({ recordingId: round.recordingId, ...frame })),
  };
}

/** Writes the round's numbers to a ZIP file, and returns its path. */
export function exportData(
  files: FileService,
  data: RoundData,
  { signal, onProgress }: ExportTask,
): Promise<string> {
  return createExportFile(files, {
    fileName: createExportFileName(data.round.name, 'zip'),
    requiredBytes: REQUIRED_BYTES,
    signal,
    async write({ outputPath, workDirectory }) {
      const documents = Object.entries(createDocuments(data));
      for (const [index, [name, content]] of documents.entries()) {
        await files.writeText(
          `${workDirectory}/${name}`,
          JSON.stringify(content, null, 2),
        );
        onProgress((index + 1) / (documents.length + 1));
      }
      await files.createZip(workDirectory, outputPath);
    },
  });
}
