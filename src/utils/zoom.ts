export const MAX_SCALE = 8;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, followed by a translation. */
export interface ZoomTransform extends Point {
  scale: number;
}

/** At scale 1 the content is fitted into the viewport, so only its aspect ratio matters. */
export interface ZoomLayout {
  viewport: Size;
  content: Size;
}

function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Moves the content by `offset`, but never so far that one of its edges comes away from the viewport's. */
export function panTransform(
  {scale, x, y}: ZoomTransform,
  offset: Point,
  {viewport, content}: ZoomLayout,
): ZoomTransform {
  'worklet';
  const contentScale = scale * Math.min(viewport.width / content.width, viewport.height / content.height);
  const maxX = Math.max(0, (content.width * contentScale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * contentScale - viewport.height) / 2);
  return {scale, x: clampNumber(x + offset.x, -maxX, maxX), y: clampNumber(y + offset.y, -maxY, maxY)};
}

/** Changes the scale so that the content under `focalPoint`, in viewport coordinates, stays there. */
export function scaleTransform(
  transform: ZoomTransform,
  targetScale: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet';
  const scale = clampNumber(targetScale, 1, MAX_SCALE);
  const offsetFactor = 1 - scale / transform.scale;
  const offset = {
    x: (focalPoint.x - layout.viewport.width / 2 - transform.x) * offsetFactor,
    y: (focalPoint.y - layout.viewport.height / 2 - transform.y) * offsetFactor,
  };
  return panTransform({...transform, scale}, offset, layout);
}
