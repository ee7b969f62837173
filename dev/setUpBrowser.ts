import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Appearance } from 'react-native';

/** Supplies what a phone has and a browser lacks. */
export async function setUpBrowser(): Promise<void> {
  // react-native-web does not implement this method.
  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  };
  // Skia's WebAssembly build is served as an asset, so the preview contacts no CDN.
  await LoadSkiaWeb({
    locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') as string,
  });
}
