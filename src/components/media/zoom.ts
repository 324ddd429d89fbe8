export type Size = { width: number; height: number };

/** `x` and `y` are the offset of the content's centre from the viewport's. */
export type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 6;

/** Returns the size at which `content` is as large as fits inside `viewport`. */
export function fitSize(content: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / content.width, viewport.height / content.height);
  return { width: content.width * ratio, height: content.height * ratio };
}

/** Multiplies the scale by `factor` and keeps the content under `point` where it is. */
export function zoomAround(
  zoom: Zoom,
  factor: number,
  point: { x: number; y: number },
  viewport: Size,
): Zoom {
  'worklet';
  const scale = Math.min(MAX_SCALE, zoom.scale * factor);
  const ratio = scale / zoom.scale;
  const pointX = point.x - viewport.width / 2;
  const pointY = point.y - viewport.height / 2;
  return { scale, x: pointX - (pointX - zoom.x) * ratio, y: pointY - (pointY - zoom.y) * ratio };
}

/** Returns the nearest zoom that leaves no avoidable gap between the content and the viewport. */
export function clampZoom(zoom: Zoom, fittedSize: Size, viewport: Size): Zoom {
  'worklet';
  if (zoom.scale <= 1) return NO_ZOOM;
  const maxX = Math.max(0, (fittedSize.width * zoom.scale - viewport.width) / 2);
  const maxY = Math.max(0, (fittedSize.height * zoom.scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: Math.min(maxX, Math.max(-maxX, zoom.x)),
    y: Math.min(maxY, Math.max(-maxY, zoom.y)),
  };
}
