import { domToBlob } from 'modern-screenshot';

const readDataUrl = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

// The capture is drawn as an SVG image, which cannot use the fonts that the page has loaded.
const buildFontFaceRule = async ({ family, url }) => {
  const response = await fetch(url);
  const dataUrl = await readDataUrl(await response.blob());
  return `@font-face { font-family: "${family}"; src: url(${dataUrl}); }`;
};

export const createFakeViewCapture = (fileSystem, fonts) => ({
  captureView: async (element, { width, height }) => {
    const fontFaceRules = await Promise.all(fonts.map(buildFontFaceRule));
    const scale = window.devicePixelRatio;
    const blob = await domToBlob(element, {
      width: width / scale,
      height: height / scale,
      scale,
      font: { cssText: fontFaceRules.join('\n') },
    });
    return fileSystem.createTemporaryFile(new File([blob], 'capture.png', { type: blob.type }));
  },

  releaseCapture: fileSystem.deletePath,
});
