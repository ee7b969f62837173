import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

/** Loads Skia's WebAssembly build from the dev server, so the preview contacts no CDN. */
export function loadCanvasKit(): Promise<void> {
  return LoadSkiaWeb({
    locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') as string,
  });
}
