declare const CanvasKitInit: () => Promise<unknown>;

/** Uses a script element: Skia's own loader imports Node modules, which the phone's bundle cannot resolve. */
export async function loadCanvasKit(): Promise<void> {
  await new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), {
      src: '/canvaskit.js',
      onload: resolve,
      onerror: reject,
    });
    document.head.append(script);
  });
  Object.assign(globalThis, { CanvasKit: await CanvasKitInit() });
}
