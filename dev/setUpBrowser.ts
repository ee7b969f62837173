import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Appearance } from 'react-native';

/** A browser allows 16 WebGL contexts, and the dashboard has more charts than that. */
function enableSoftwareRendering(): void {
  CanvasKit.MakeWebGLCanvasSurface = (canvas: HTMLCanvasElement) => {
    // The canvas of a covered screen has no size, and Skia throws without a surface.
    canvas.width ||= 1;
    canvas.height ||= 1;
    // A canvas keeps its first context type, and Skia requests WebGL next.
    canvas.getContext('2d');
    return CanvasKit.MakeSWCanvasSurface(canvas);
  };
}

/** Supplies what a phone has and a browser lacks. */
export async function setUpBrowser(): Promise<void> {
  // react-native-web does not implement this method.
  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  };
  // A focused field draws its own border.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
  // Skia's WebAssembly build is served as an asset, so the preview contacts no CDN.
  await LoadSkiaWeb({
    locateFile: () => require('canvaskit-wasm/bin/full/canvaskit.wasm') as string,
  });
  enableSoftwareRendering();
}
