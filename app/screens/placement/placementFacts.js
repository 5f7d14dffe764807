import { format } from "date-fns";
import { formatCount } from "../../utils/format";

export const formatDay = (time) => format(time, "d MMM yyyy");

export const describeAccuracy = (accuracyM) =>
  accuracyM ? `Within ${formatCount(Math.ceil(accuracyM))} m` : "Set by hand";

export function factsOf({ placedAt, removedAt, accuracyM }, placer) {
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
    { icon: "person-outline", label: "Placed by", value: placer?.name },
  ].filter(({ value }) => value);
}
