export type Size = { width: number; height: number };
type Point = { x: number; y: number };
/** x and y translate the center of the content from the center of the viewport. */
type Zoom = Point & { scale: number };

export const IDENTITY_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;

/** Returns the largest size with the aspect ratio of `content` that fits in `viewport`. */
export function fitSize(content: Size, viewport: Size): Size {
  const scale = Math.min(viewport.width / content.width, viewport.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Multiplies the scale by `factor`, keeping the content under `focus`, a point in viewport coordinates, in place. */
export function scaleZoom(zoom: Zoom, factor: number, focus: Point, viewport: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  return {
    scale,
    x: zoom.x - (focus.x - viewport.width / 2 - zoom.x) * growth,
    y: zoom.y - (focus.y - viewport.height / 2 - zoom.y) * growth,
  };
}

/** Limits the translation to the part of the scaled `content` that overflows `viewport`. */
export function clampZoom({ scale, x, y }: Zoom, content: Size, viewport: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, content.width * scale - viewport.width) / 2;
  const maxY = Math.max(0, content.height * scale - viewport.height) / 2;
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}
