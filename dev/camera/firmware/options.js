import { isDeepStrictEqual } from "node:util";
import { MAX_WINDOWS, SETTINGS } from "@gloaming/modules/rules";
import { formatDateTimeZone, parseDateTimeZone } from "./clock.js";
import { Refusal } from "./refusal.js";

export const FACTORY_SETTINGS = {
  resolution: "1080p",
  photoMp: 16,
  videoSeconds: 20,
  sensitivity: "medium",
  pirDelaySeconds: 30,
  nightMode: "auto",
  schedule: [],
};

export const newSettingsMemory = () => ({
  values: FACTORY_SETTINGS,
  version: 1,
});

const badValue = (reason) => new Refusal("invalidParameterValue", reason);
const badName = (name) =>
  new Refusal("invalidParameterName", `${name} is not an option.`);

/** The settings and the clock, as OSC options. */
export function createOptions(memory, { model, clock }) {
  const offers = (key, value) => !model.lacks[key]?.includes(value);

  function supportFor({ key, values }) {
    if (key === "schedule") return { maxWindows: MAX_WINDOWS };
    if (key.endsWith("Seconds")) return { min: values[0], max: values.at(-1) };
    return values.filter((value) => offers(key, value));
  }

  const readers = new Map([
    [
      "dateTimeZone",
      () => formatDateTimeZone(clock.now(), clock.utcOffsetMinutes()),
    ],
    ["_settingsVersion", () => memory.version],
  ]);
  for (const setting of SETTINGS) {
    readers.set(`_${setting.key}`, () => memory.values[setting.key]);
    readers.set(`_${setting.key}Support`, () => supportFor(setting));
  }

  function readOption(name) {
    if (!readers.has(name)) throw badName(name);
    return [name, readers.get(name)()];
  }

  function toSetting([name, value]) {
    const setting = SETTINGS.find(({ key }) => `_${key}` === name);
    if (!setting) throw badName(name);
    const { data, error } = setting.schema.safeParse(value);
    if (error) throw badValue(error.issues[0].message);
    if (!offers(setting.key, data)) {
      throw badValue(`This camera cannot do ${setting.describe(data)}.`);
    }
    return [setting.key, data];
  }

  function change(changes) {
    const values = { ...memory.values, ...changes };
    const objection = model.objectTo(values);
    if (objection) throw badValue(objection);
    if (isDeepStrictEqual(values, memory.values)) return;
    memory.values = values;
    memory.version += 1;
  }

  function write({ dateTimeZone, ...options }, ifVersion = memory.version) {
    if (ifVersion !== memory.version) {
      throw new Refusal("_versionConflict", "The settings have changed.", {
        _settingsVersion: memory.version,
      });
    }
    const time = parseDateTimeZone(dateTimeZone);
    if (dateTimeZone !== undefined && !time)
      throw badValue("That is not a time.");
    change(Object.fromEntries(Object.entries(options).map(toSetting)));
    if (time) clock.set(time);
    return memory.version;
  }

  return {
    read: (names) => Object.fromEntries(names.map(readOption)),
    write,
    change,
  };
}
