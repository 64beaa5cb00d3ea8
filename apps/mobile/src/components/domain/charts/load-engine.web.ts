/** In a browser Skia is 8 MB of WebAssembly, which must be running before its API is imported. */
export async function loadEngine() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  return import('./skia/scene-canvas');
}
