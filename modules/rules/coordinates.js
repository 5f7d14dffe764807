import { z } from "zod";
import { readingsOf } from "./angles.js";
import { notesSchema } from "./inputs.js";

const LONGEST_TEXT = 100;
const SHOWN_DECIMALS = 5;

const LATITUDE = {
  name: "latitude",
  limit: 90,
  positive: "N",
  negative: "S",
  example: "51.5072",
};
const LONGITUDE = {
  name: "longitude",
  limit: 180,
  positive: "E",
  negative: "W",
  example: "-0.1276",
};

const BLANK = {};

class Unreadable extends Error {}

const pointsAlong = (axis, angle) =>
  [axis.positive, axis.negative].includes(angle.direction);

function degreesAlong(axis, angle) {
  const { name, limit, positive, negative } = axis;
  const { degrees, sixtieths, direction, hasMinus } = angle;
  if (direction && !pointsAlong(axis, angle)) {
    throw new Unreadable(
      `A ${name} is ${positive} or ${negative}, not ${direction}. Are the two swapped?`,
    );
  }
  if (direction && hasMinus) {
    throw new Unreadable(`Use a minus sign or ${direction}, not both.`);
  }
  if (sixtieths.some((part) => part >= 60)) {
    throw new Unreadable("Minutes and seconds must be less than 60.");
  }
  if (degrees > limit) {
    throw new Unreadable(`A ${name} lies between -${limit} and ${limit}.`);
  }
  return hasMinus || direction === negative ? 0 - degrees : degrees;
}

function positionOf([first, second]) {
  const isLongitudeFirst =
    pointsAlong(LONGITUDE, first) && pointsAlong(LATITUDE, second);
  return {
    lat: degreesAlong(LATITUDE, isLongitudeFirst ? second : first),
    lng: degreesAlong(LONGITUDE, isLongitudeFirst ? first : second),
  };
}

/** What one field holds: `{degrees}`, a whole `{position}`, or nothing. */
function readField(axis, text) {
  if (text.trim() === "") return BLANK;

  const readings = text.length > LONGEST_TEXT ? [] : readingsOf(text);
  if (readings.length === 0) {
    throw new Unreadable(
      `Write the ${axis.name} as a number, such as ${axis.example}.`,
    );
  }
  if (readings.length > 1) {
    throw new Unreadable(
      "It is not clear where the latitude ends and the longitude begins. Put each in its own field.",
    );
  }
  const [angles] = readings;
  if (angles.length === 2) return { position: positionOf(angles) };
  return { degrees: degreesAlong(axis, angles[0]) };
}

function fieldSchema(axis) {
  return z.string().transform((text, context) => {
    try {
      return readField(axis, text);
    } catch (error) {
      if (!(error instanceof Unreadable)) throw error;
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
}

/** The one value that the two fields give for an axis. */
function agreedDegrees(axis, key, fields, context) {
  const refuse = (message) =>
    context.addIssue({ code: "custom", path: [axis.name], message });
  const values = [
    fields[axis.name].degrees,
    fields.latitude.position?.[key],
    fields.longitude.position?.[key],
  ].filter((value) => value !== undefined);

  if (values.length === 0) refuse(`Enter the ${axis.name}.`);
  if (new Set(values).size > 1) {
    refuse(
      `The other field holds a different ${axis.name}. Clear one of them.`,
    );
  }
  return values[0];
}

const typedFields = z.object({
  latitude: fieldSchema(LATITUDE),
  longitude: fieldSchema(LONGITUDE),
});

const typedPosition = (fields, context) => ({
  lat: agreedDegrees(LATITUDE, "lat", fields, context),
  lng: agreedDegrees(LONGITUDE, "lng", fields, context),
});

/** Typed `{latitude, longitude}` to `{lat, lng}`. Either field may hold both. */
export const coordinatesForm = typedFields.transform(typedPosition);

/** Notes and a position: the typed one or, with both fields blank, the `pin`. */
export const placementForm = (pin) =>
  typedFields.extend({ notes: notesSchema }).transform((fields, context) => {
    const isBlank = fields.latitude === BLANK && fields.longitude === BLANK;
    const position = isBlank && pin ? pin : typedPosition(fields, context);
    return { ...position, notes: fields.notes };
  });

function formatDegrees(axis, degrees) {
  const direction = degrees < 0 ? axis.negative : axis.positive;
  return `${Math.abs(degrees).toFixed(SHOWN_DECIMALS)}°\u00a0${direction}`;
}

export function formatCoordinates({ lat, lng }) {
  return `${formatDegrees(LATITUDE, lat)}, ${formatDegrees(LONGITUDE, lng)}`;
}
