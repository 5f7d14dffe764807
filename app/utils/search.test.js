import { searchIn } from "./search";

const records = [
  { name: "Héron bend", siteName: "Mill Wood", serial: "A1" },
  { name: "Heron pond", siteName: null, serial: "C3" },
  { name: "Mill Wood" },
];

test.each([
  ["", ["Héron bend", "Heron pond", "Mill Wood"]],
  ["  HERON ", ["Héron bend", "Heron pond"]],
  ["mill", ["Héron bend", "Mill Wood"]],
  ["mill heron", ["Héron bend"]],
  ["c3", ["Heron pond"]],
  ["3", []],
  ["null", []],
])("a search for %j finds %j", (search, names) => {
  expect(searchIn(records, search).map(({ name }) => name)).toEqual(names);
});

test.each(["badger's", "badger’s", "badgers"])(
  "a search for %j matches a name with a typographic apostrophe",
  (search) => {
    const camera = { name: "Badger’s sett" };

    expect(searchIn([camera], search)).toEqual([camera]);
  },
);
