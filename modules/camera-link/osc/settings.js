import { format } from "date-fns/format";
import { z } from "zod";
import { SETTINGS } from "../../rules/index.js";

const CLOCK_FORMAT = "yyyy:MM:dd HH:mm:ssxxx";
const WITH_CHOICES = SETTINGS.filter(({ values }) => values);

const optionOf = (key) => `_${key}`;
const supportOf = (key) => `_${key}Support`;
const objectFrom = (list, toEntry) => Object.fromEntries(list.map(toEntry));

const support = z.union([
  z.array(z.unknown()),
  z.object({ min: z.number(), max: z.number() }),
]);
const versioned = z.object({ _settingsVersion: z.int() });
const allOptions = versioned.extend({
  ...objectFrom(SETTINGS, ({ key, schema }) => [optionOf(key), schema]),
  ...objectFrom(WITH_CHOICES, ({ key }) => [supportOf(key), support]),
});
const readResults = z.object({ options: allOptions });

const isAllowedBy = (allowed) => (value) =>
  Array.isArray(allowed)
    ? allowed.includes(value)
    : value >= allowed.min && value <= allowed.max;

export function createSettings(wire) {
  /** `offered` is the part of each setting's choices that this model has. */
  async function read({ signal } = {}) {
    const { options } = await wire.command(
      "camera.getOptions",
      { optionNames: Object.keys(allOptions.shape) },
      { schema: readResults, signal },
    );
    return {
      version: options._settingsVersion,
      values: objectFrom(SETTINGS, ({ key }) => [key, options[optionOf(key)]]),
      offered: objectFrom(WITH_CHOICES, ({ key, values }) => [
        key,
        values.filter(isAllowedBy(options[supportOf(key)])),
      ]),
    };
  }

  /** Gives the new version. Refused unless the camera is still at `ifVersion`. */
  async function write(key, value, ifVersion) {
    const results = await wire.command(
      "camera.setOptions",
      { options: { [optionOf(key)]: value }, _ifVersion: ifVersion },
      { schema: versioned, once: true },
    );
    return results._settingsVersion;
  }

  /** Sets the time, and the zone in which this phone reads it. */
  async function setClock(time) {
    const options = { dateTimeZone: format(time, CLOCK_FORMAT) };
    await wire.command("camera.setOptions", { options });
  }

  return { read, write, setClock };
}
