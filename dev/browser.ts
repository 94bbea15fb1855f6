/** The entry point of the browser preview. */
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

import { loadFonts } from './preview/loadFonts';
import { loadSampleShelf } from './preview/loadSampleShelf';

async function startPreview(): Promise<void> {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitWasm).uri }),
    loadFonts(),
    loadSampleShelf(),
  ]);
  // Skia reads the CanvasKit global when it is imported.
  const { renderPreview } = await import('./preview/renderPreview');
  renderPreview();
}

void startPreview();
