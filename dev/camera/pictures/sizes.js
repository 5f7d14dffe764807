export const SIZES = {
  photo: { width: 1600, height: 1200 },
  preview: { width: 1024, height: 768 },
  thumb: { width: 400, height: 300 },
  video: { width: 640, height: 480 },
};
