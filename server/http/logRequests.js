/** Logs the route's pattern, never the address, query, headers or body. */
export const logRequests = (log) => (request, response, next) => {
  const started = performance.now();
  response.once("finish", () => {
    log.info({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      ms: Math.round(performance.now() - started),
    });
  });
  next();
};
