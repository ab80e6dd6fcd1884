export const MAX_SCALE = 5;

/** `x` and `y` are the offset of the content's centre from the viewport's centre. */
export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

const clamp = (value, minimum, maximum) => Math.min(maximum, Math.max(minimum, value));

/** Scales `zoom` by `factor` about the viewport's centre and pans it, keeping the viewport covered. */
export const changeZoom = (zoom, { factor = 1, deltaX = 0, deltaY = 0 }, viewport) => {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const moveAxis = (offset, delta, length) => {
    const maxOffset = (length * (scale - 1)) / 2;
    return clamp((offset * scale) / zoom.scale + delta, -maxOffset, maxOffset);
  };
  return {
    scale,
    x: moveAxis(zoom.x, deltaX, viewport.width),
    y: moveAxis(zoom.y, deltaY, viewport.height),
  };
};

/** Returns the midpoint of the first two `touches` and their distance, which is 0 for one touch. */
export const measureTouches = touches => {
  const [first, second = first] = touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    distance: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
};

/** Returns the `changeZoom` step between two results of `measureTouches`. */
export const getGestureStep = (previous, current) => ({
  factor: previous.distance > 0 ? current.distance / previous.distance : 1,
  deltaX: current.x - previous.x,
  deltaY: current.y - previous.y,
});
