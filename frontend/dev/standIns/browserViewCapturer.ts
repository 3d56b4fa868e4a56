import type { ViewCapturer } from '@/integrations/viewCapturer';

const PIXEL_RATIO = 3;

async function fetchDataUrl(url: string): Promise<string> {
  // The copy that an <img> element cached has no CORS headers.
  const blob = await (await fetch(url, { cache: 'no-store' })).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.readAsDataURL(blob);
  });
}

async function buildEmbeddedFontCss(): Promise<string> {
  const fontFaceRules = Array.from(document.styleSheets)
    .flatMap((styleSheet) => Array.from(styleSheet.cssRules))
    .filter((rule) => rule instanceof CSSFontFaceRule);
  const embeddedRules = fontFaceRules.map(async ({ cssText }) => {
    const url = /url\("(.+?)"\)/.exec(cssText)?.[1];
    return url ? cssText.replace(url, await fetchDataUrl(url)) : cssText;
  });
  return (await Promise.all(embeddedRules)).join('\n');
}

/** An SVG image can load no external resource, so the clone embeds its styles and images. */
async function cloneSelfContained(node: Node): Promise<Node> {
  const clone = node.cloneNode();
  if (!(node instanceof HTMLElement && clone instanceof HTMLElement)) return clone;

  const computedStyle = getComputedStyle(node);
  for (const property of Array.from(computedStyle)) {
    clone.style.setProperty(property, computedStyle.getPropertyValue(property));
  }
  if (clone instanceof HTMLImageElement) clone.src = await fetchDataUrl(clone.src);
  clone.append(...(await Promise.all(Array.from(node.childNodes, cloneSelfContained))));
  return clone;
}

/** Renders through an SVG foreignObject. The browser build of react-native-view-shot distorts cropped images. */
export const browserViewCapturer: ViewCapturer = {
  async captureView({ current: element }) {
    if (!(element instanceof HTMLElement)) throw new Error('viewRef must refer to a mounted view');
    const { offsetWidth: width, offsetHeight: height } = element;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
      <style>${await buildEmbeddedFontCss()}</style>
      <foreignObject width="100%" height="100%">
        ${new XMLSerializer().serializeToString(await cloneSelfContained(element))}
      </foreignObject>
    </svg>`;
    const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
    await image.decode();

    const canvas = document.createElement('canvas');
    canvas.width = width * PIXEL_RATIO;
    canvas.height = height * PIXEL_RATIO;
    canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL('image/png');
  },
};
