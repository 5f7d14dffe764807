import { DAY, HOUR, MINUTE, SECOND } from "../durations.js";
import { ApiError } from "./errors.js";

const RATES = {
  signInsPerIp: [100, 15 * MINUTE],
  passwordsPerEmail: [10, 15 * MINUTE],
  passwordChangesPerUser: [10, 15 * MINUTE],
  codesPerEmail: [5, 15 * MINUTE],
  dailyCodesPerEmail: [20, DAY],
  invitesPerUser: [200, HOUR],
  serialsPerUser: [300, HOUR],
  photosPerUser: [600, HOUR],
  requestsPerDevice: [1200, MINUTE],
};

/** `limit(rate, subject)` is middleware that counts each request against `subject(request)`. */
export function createRateLimits({ store, vault, settings }) {
  const limiters = {};
  for (const [rate, [count, period]] of Object.entries(RATES)) {
    limiters[rate] = store.createLimiter({
      keyPrefix: rate,
      points: count * settings.rateLimitFactor,
      duration: period / SECOND,
    });
  }

  return (rate, subject) => async (request, response, next) => {
    try {
      await limiters[rate].consume(vault.digest(subject(request)));
    } catch (refusal) {
      if (refusal instanceof Error) throw refusal;
      response.set("Retry-After", Math.ceil(refusal.msBeforeNext / SECOND));
      throw new ApiError("tooManyRequests");
    }
    next();
  };
}

export const byUser = ({ session }) => session.userId;
