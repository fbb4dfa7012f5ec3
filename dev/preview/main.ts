import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

// Skia reads CanvasKit when it is imported, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { startPreview } = await import('./startPreview');
await startPreview();
