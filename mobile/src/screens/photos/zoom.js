export const WHOLE = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;
const SWIPE_DISTANCE = 70;
const SWIPE_SPEED = 600;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** Stops a position where the edge of the photo meets the edge of the frame. Offsets are from the frame's centre. */
export function keptInFrame({ scale, x, y }, frame, photo = frame) {
  const shown = scale * Math.min(frame.width / photo.width, frame.height / photo.height);
  const within = (offset, side) => {
    const slack = Math.max(0, (photo[side] * shown - frame[side]) / 2);
    return slack && clamp(offset, -slack, slack);
  };
  return { scale, x: within(x, "width"), y: within(y, "height") };
}

/** Scales by a factor, leaving what is under `focus` where it is. */
export function zoomedAbout(position, factor, focus) {
  const scale = clamp(position.scale * factor, 1, MAX_SCALE);
  const growth = scale / position.scale;
  return { scale, x: focus.x - (focus.x - position.x) * growth, y: focus.y - (focus.y - position.y) * growth };
}

/** 1 for a swipe to the next photo, -1 for one to the previous, and otherwise 0. */
export function stepOfSwipe({ translationX, translationY, velocityX }) {
  const isFarOrFast = Math.abs(translationX) > SWIPE_DISTANCE || Math.abs(velocityX) > SWIPE_SPEED;
  return isFarOrFast && Math.abs(translationX) > Math.abs(translationY) ? -Math.sign(translationX) : 0;
}
