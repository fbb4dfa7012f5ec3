import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import { extractStill } from '../../capture/extractStill';
import type { VideoMetadata } from '../../services/VideoService';
import { useServices } from '../useServices';
import { classifyFailure, type AnalysisFailure } from './useAnalysis';

export const THUMBNAIL_COUNT = 8;
const THUMBNAIL_HEIGHT = 160;
const PREVIEW_HEIGHT = 640;

/** The preview waits for a dragged handle to rest this long. */
const PREVIEW_DEBOUNCE_MS = 80;

interface TrimMedia {
  metadata: VideoMetadata | null;
  /** Grows to `THUMBNAIL_COUNT` as the stills are extracted. */
  thumbnailUris: string[];
  previewUri: string | null;
  failure: AnalysisFailure | null;
}

/** Extracts the manual trim step's filmstrip, and the picture at `previewTimeMs`. */
export function useTrimMedia(
  videoPath: string,
  previewTimeMs: number,
): TrimMedia {
  const services = useServices();
  const [parentDirectory] = useState(
    () => `${services.files.cacheDirectory}/trim/${nanoid()}`,
  );
  const [metadata, setMetadata] = useState<VideoMetadata | null>(null);
  const [thumbnailUris, setThumbnailUris] = useState<string[]>([]);
  const [previewUri, setPreviewUri] = useState<string | null>(null);
  const [failure, setFailure] = useState<AnalysisFailure | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    async function loadFilmstrip(): Promise<void> {
      const videoMetadata = await services.video.getMetadata(videoPath);
      setMetadata(videoMetadata);
      for (let index = 0; index < THUMBNAIL_COUNT; index++) {
        const timeMs =
          ((index + 0.5) / THUMBNAIL_COUNT) * videoMetadata.durationMs;
        const uri = await extractStill(
          services,
          {
            videoPath,
            metadata: videoMetadata,
            timeMs,
            outputHeight: THUMBNAIL_HEIGHT,
            parentDirectory,
          },
          controller.signal,
        );
        setThumbnailUris(uris => [...uris, uri]);
      }
    }
    const loading = loadFilmstrip().catch(error => {
      if (!controller.signal.aborted) {
        setFailure(classifyFailure(error));
      }
    });
    return () => {
      controller.abort();
      loading
        .then(() => services.files.remove(parentDirectory))
        .catch(console.warn);
    };
  }, [parentDirectory, services, videoPath]);

  useEffect(() => {
    if (!metadata) {
      return undefined;
    }
    const controller = new AbortController();
    const request = {
      videoPath,
      metadata,
      timeMs: previewTimeMs,
      outputHeight: PREVIEW_HEIGHT,
      parentDirectory,
    };
    const timer = setTimeout(() => {
      extractStill(services, request, controller.signal).then(
        setPreviewUri,
        () => {
          // The previous picture stays. The filmstrip reports an unreadable video.
        },
      );
    }, PREVIEW_DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [metadata, parentDirectory, previewTimeMs, services, videoPath]);

  return { metadata, thumbnailUris, previewUri, failure };
}
