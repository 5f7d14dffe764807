import { filterCameras } from "./filterCameras";

const cameras = [
  { name: "Héron bend", siteId: "wood", siteName: "Mill Wood", serial: "A1" },
  { name: "Old pines", siteId: "wood", siteName: "Mill Wood", serial: "B2" },
  { name: "Heron pond", siteId: null, siteName: null, serial: "C3" },
];

test.each([
  [null, "", ["Héron bend", "Old pines", "Heron pond"]],
  ["wood", "", ["Héron bend", "Old pines"]],
  [null, "  HERON ", ["Héron bend", "Heron pond"]],
  [null, "mill heron", ["Héron bend"]],
  [null, "c3", ["Heron pond"]],
  [null, "3", []],
  ["wood", "c3", []],
  [null, "null", []],
])("site %s and search %j find %j", (siteId, search, names) => {
  const found = filterCameras(cameras, { siteId, search });
  expect(found.map(({ name }) => name)).toEqual(names);
});
