// A zoom is `{scale, x, y}`. Its shift and all points count from the frame's centre.

export const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 6;

function clamp(value, min, max) {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

/** Scales so that whatever is under the point stays under it. */
export function scaleAbout(zoom, point, factor) {
  "worklet";
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  return {
    scale,
    x: point.x - (point.x - zoom.x) * growth,
    y: point.y - (point.y - zoom.y) * growth,
  };
}

/** Stops a picture that was fitted into the frame from being dragged off its edges. */
export function keepInFrame(zoom, frame, contentAspect) {
  "worklet";
  const aspect = contentAspect || frame.width / frame.height;
  const width = Math.min(frame.width, frame.height * aspect) * zoom.scale;
  const spareX = Math.max(0, (width - frame.width) / 2);
  const spareY = Math.max(0, (width / aspect - frame.height) / 2);
  return {
    scale: zoom.scale,
    x: clamp(zoom.x, -spareX, spareX),
    y: clamp(zoom.y, -spareY, spareY),
  };
}
