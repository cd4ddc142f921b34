import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern. URLs, headers, bodies and addresses hold personal data and are omitted. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
