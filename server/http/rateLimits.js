import ipaddr from "ipaddr.js";
import { DAY, HOUR, MINUTE, SECOND } from "../durations.js";
import { ApiError } from "./errors.js";

const QUARTER_HOUR = 15 * MINUTE;
// All of an IPv4 address, or the /56 that one IPv6 customer is commonly given.
const NETWORK_BYTES = 7;

function network({ ip = "" }) {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, NETWORK_BYTES).join(".");
}

const email = ({ session, form }) => (session ?? form).email;
const emailAndNetwork = (request) => `${email(request)} ${network(request)}`;
const user = ({ session }) => session.userId;
const device = ({ session }) => session.deviceId;

// Each list is checked in order. One network runs out long before the email
// address does, so a stranger cannot use up what its owner needs to get in.
const RATES = {
  signIns: [{ per: network, count: 1000, every: QUARTER_HOUR }],
  passwordTries: [
    {
      per: emailAndNetwork,
      count: 10,
      every: QUARTER_HOUR,
      failuresOnly: true,
    },
    { per: email, count: 50, every: QUARTER_HOUR },
  ],
  codes: [
    { per: emailAndNetwork, count: 5, every: QUARTER_HOUR },
    { per: emailAndNetwork, count: 10, every: DAY },
    { per: email, count: 30, every: DAY },
  ],
  codeTries: [
    {
      per: emailAndNetwork,
      count: 10,
      every: QUARTER_HOUR,
      failuresOnly: true,
    },
  ],
  passwordChanges: [{ per: user, count: 10, every: QUARTER_HOUR }],
  // Each one lengthens a list that the user's cameras must hold.
  signOuts: [{ per: user, count: 50, every: DAY }],
  invites: [{ per: user, count: 1000, every: HOUR }],
  serials: [{ per: user, count: 1000, every: HOUR }],
  photos: [{ per: user, count: 2000, every: HOUR }],
  requests: [{ per: device, count: 1200, every: MINUTE }],
};

/** Middleware for each of the `RATES`, by name. */
export function createRateLimits({ store, vault, settings, log }) {
  function enforce({ per, count, every, failuresOnly }, keyPrefix) {
    const limiter = store.createLimiter({
      keyPrefix,
      points: count * settings.rateLimitFactor,
      duration: every / SECOND,
    });
    // Trying again and again through an outage must not lock anyone out after it.
    const isFree = (status) => status === 503 || (failuresOnly && status < 400);
    const refund = (key) =>
      limiter
        .reward(key)
        .catch((error) => log.debug({ error }, "A try stays counted"));

    return async (request, response, next) => {
      const key = vault.digest(per(request));
      try {
        await limiter.consume(key);
      } catch (refusal) {
        if (refusal instanceof Error) throw refusal;
        response.set("Retry-After", Math.ceil(refusal.msBeforeNext / SECOND));
        throw new ApiError("tooManyRequests");
      }
      response.once("finish", () => {
        if (isFree(response.statusCode)) refund(key);
      });
      next();
    };
  }

  const limit = {};
  for (const [name, rates] of Object.entries(RATES)) {
    limit[name] = rates.map((rate, place) => enforce(rate, `${name}${place}`));
  }
  return limit;
}
