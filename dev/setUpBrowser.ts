import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Appearance } from 'react-native';

/** Skia redraws the canvases of a covered screen at size 0, for which `drawImage` throws. */
function skipEmptyCanvasDrawing(): void {
  const { prototype } = CanvasRenderingContext2D;
  prototype.drawImage = new Proxy(Reflect.get(prototype, 'drawImage'), {
    apply(drawImage, context, parameters: unknown[]) {
      const [image] = parameters;
      const isEmpty = image instanceof OffscreenCanvas && image.width * image.height === 0;
      if (!isEmpty) Reflect.apply(drawImage, context, parameters);
    },
  });
}

/** Supplies what a phone has and a browser lacks. */
export async function setUpBrowser(): Promise<void> {
  // react-native-web does not implement this method.
  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  };
  skipEmptyCanvasDrawing();
  // Skia's WebAssembly build is served as an asset, so the preview contacts no CDN.
  await LoadSkiaWeb({
    locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') as string,
  });
}
