import { MINUTE_MS } from '@studio/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { rateLimited } from '../refusal';
import type { Services } from '../services';

export type Guard = (request: FastifyRequest) => Promise<void>;

interface Rate {
  max: number;
  minutes: number;
  /** What is counted; the caller's address unless given. */
  by?: (request: FastifyRequest) => string;
}

/** A hook that refuses past the rate. Routes that share one hook share its count. */
export function rateGuard(app: FastifyInstance, services: Services, rate: Rate): Guard {
  if (!services.rateLimits) return () => Promise.resolve();
  const { max, minutes, by } = rate;
  const count = app.createRateLimit({
    max,
    timeWindow: minutes * MINUTE_MS,
    ...(by && { keyGenerator: by }),
  });
  const period = minutes === 1 ? 'a minute' : `in ${minutes} minutes`;
  return async (request) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) {
      throw rateLimited(
        `Too many requests: the limit is ${max} ${period}. Try again shortly.`,
        max,
        usage.ttl,
      );
    }
  };
}
