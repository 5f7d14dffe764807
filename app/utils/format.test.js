import { countOf, formatAgo, formatBytes, formatDuration } from "./format";

test.each([
  [0, "0 B"],
  [999, "999 B"],
  [999_600, "1 MB"],
  [3_140_000, "3.1 MB"],
  [412_400_000, "412 MB"],
  [32e9, "32 GB"],
])("%d bytes read %s", (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test.each([
  [-1, "0:00"],
  [20.9, "0:20"],
  [3599, "59:59"],
  [3723, "1:02:03"],
])("%d seconds read %s", (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test.each([
  ["2027-01-07T12:05", "just now"],
  ["2027-01-07T11:58", "2 min ago"],
  ["2027-01-06T23:00", "13 h ago"],
  ["2027-01-06T08:00", "yesterday"],
  ["2027-01-04T20:00", "3 days ago"],
  ["2026-11-03T20:00", "on 3 Nov 2026"],
])("at noon on 7 January, %s was %s", (time, text) => {
  expect(formatAgo(time, new Date("2027-01-07T12:00"))).toBe(text);
});

test("counts agree with their noun", () => {
  expect(countOf(1, "file")).toBe("1 file");
  expect(countOf(2571, "file")).toBe("2,571 files");
  expect(countOf(0, "copy", "copies")).toBe("0 copies");
});
