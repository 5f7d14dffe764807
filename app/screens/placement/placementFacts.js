import { format } from "date-fns/format";
import { formatCount } from "../../utils/format";

export const formatDay = (time) => format(time, "d\u00a0MMM\u00a0yyyy");

export const describeAccuracy = (accuracyM) =>
  accuracyM ? `Within ${formatCount(Math.ceil(accuracyM))} m` : "Set by hand";

export function factsOf({ placedAt, removedAt, accuracyM }) {
  return [
    { icon: "calendar-outline", label: "Placed", value: formatDay(placedAt) },
    {
      icon: "log-out-outline",
      label: "Removed",
      value: removedAt && formatDay(removedAt),
    },
    {
      icon: "locate-outline",
      label: "Accuracy",
      value: describeAccuracy(accuracyM),
    },
  ].filter(({ value }) => value);
}
