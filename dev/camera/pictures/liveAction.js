export const FRAMES_PER_SECOND = 15;
export const FRAME_MS = 1000 / FRAMES_PER_SECOND;

const FRAMES_PER_CROSSING = 12 * FRAMES_PER_SECOND;
const VISITS = [1, 2, 4];
const FROM_EDGE_TO_EDGE = 3;

export const FRAMES_PER_LOOP = FRAMES_PER_CROSSING * VISITS.length;

/** What is in front of the lens at a frame: a few animals take turns to cross. */
export function actionAt(frame) {
  const crossing = Math.floor(frame / FRAMES_PER_CROSSING);
  const share = (frame % FRAMES_PER_CROSSING) / FRAMES_PER_CROSSING;
  return {
    visit: VISITS[crossing % VISITS.length],
    progress: 0.5 + (share - 0.5) * FROM_EDGE_TO_EDGE,
  };
}

export const currentFrame = () => Math.floor(Date.now() / FRAME_MS);
