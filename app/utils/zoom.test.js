import { keepInFrame, NO_ZOOM, scaleAbout } from "./zoom";

test("what is under the fingers stays under them", () => {
  const fingers = { x: 100, y: -40 };
  const zoom = scaleAbout(scaleAbout(NO_ZOOM, fingers, 2), fingers, 1.5);
  expect(zoom.scale).toBe(3);
  expect(fingers.x * zoom.scale + zoom.x).toBe(fingers.x);
  expect(fingers.y * zoom.scale + zoom.y).toBe(fingers.y);
});

test("the scale stays between 1 and 6", () => {
  expect(scaleAbout(NO_ZOOM, { x: 5, y: 5 }, 0.2).scale).toBe(1);
  expect(scaleAbout(NO_ZOOM, { x: 5, y: 5 }, 40).scale).toBe(6);
});

test("a wide picture on an upright phone drags only as far as its edges", () => {
  const dragged = { scale: 2, x: 900, y: 900 };
  const frame = { width: 400, height: 800 };
  expect(keepInFrame(dragged, frame, 16 / 9)).toEqual({
    scale: 2,
    x: 200,
    y: 0,
  });
  expect(keepInFrame(dragged, frame)).toEqual({ scale: 2, x: 200, y: 400 });
});
