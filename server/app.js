import compression from "compression";
import cors from "cors";
import express from "express";
import helmet from "helmet";
import { accountRoutes } from "./accounts/accountRoutes.js";
import { detectDeletedAccount } from "./accounts/deletedSessions.js";
import { authenticate } from "./accounts/sessions.js";
import { signInRoutes } from "./accounts/signInRoutes.js";
import { serialRoutes } from "./claims/routes.js";
import { answerError, ApiError } from "./http/errors.js";
import { healthRoutes } from "./http/healthRoutes.js";
import { logRequests } from "./http/logRequests.js";
import { photoRoutes } from "./photos/routes.js";
import { sharingRoutes } from "./sharing/routes.js";
import { syncRoutes } from "./sync/routes.js";

const PREFLIGHT_CACHE_SECONDS = 3600;

// The API serves no HTML. Helmet's default policy allows more, and adds 200 bytes to every response.
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
};

function forbidCaching(request, response, next) {
  response.set("Cache-Control", "no-store");
  next();
}

export function createApp(services) {
  const { settings, log, limit } = services;
  const app = express();
  app.set("trust proxy", settings.trustedProxies);
  app.set("etag", false);

  app.use(
    logRequests(log),
    helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY }),
    forbidCaching,
    compression(),
  );
  if (settings.corsOrigins.length > 0) {
    app.use(
      cors({
        origin: settings.corsOrigins,
        exposedHeaders: ["Next-Cursor", "Retry-After"],
        maxAge: PREFLIGHT_CACHE_SECONDS,
      }),
    );
  }

  app.use(healthRoutes(services), signInRoutes(services));
  app.use(
    authenticate(services),
    limit.requests,
    syncRoutes(services),
    accountRoutes(services),
    sharingRoutes(services),
    serialRoutes(services),
    photoRoutes(services),
  );

  app.use(() => {
    throw new ApiError("notFound");
  });
  app.use(detectDeletedAccount(services), answerError(services));
  return app;
}
