import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import type { Log } from '../log';
import { invalid, notFound, Refusal, tooLarge } from '../refusal';

/** `/exclusion_dates/3` belongs to the field `exclusion_dates`. */
function fieldName(instancePath: string): string {
  return (
    instancePath
      .replace(/\/\d+$/, '')
      .slice(1)
      .replaceAll('/', '.') || 'body'
  );
}

/** What to tell the caller, or null when the fault is ours. */
export function refusalFor(error: FastifyError | Refusal, request: FastifyRequest): Refusal | null {
  if (error instanceof Refusal) return error;
  if (error.validationContext === 'params') return notFound('item');
  if (error.statusCode === 413) {
    const limit = request.routeOptions.bodyLimit;
    return tooLarge(`This request is at most ${limit} bytes.`, limit);
  }
  const { statusCode = 500, message } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fields: Record<string, string> = {};
    for (const issue of error.validation.slice(0, 50)) {
      fields[fieldName(issue.instancePath)] ??= issue.message ?? 'Check this value.';
    }
    return invalid(fields);
  }
  if (statusCode === 404) return notFound('address');
  if (statusCode === 400) return invalid({ body: message });
  return statusCode < 500 ? new Refusal(statusCode, { code: 'invalid', message }) : null;
}

const OUR_FAULT = new Refusal(500, {
  code: 'server_error',
  message: 'The server could not finish that. Try again in a moment.',
});

export function answerErrors(app: FastifyInstance, log: Log): void {
  app.setErrorHandler<FastifyError | Refusal>((error, request, reply) => {
    const refusal = refusalFor(error, request);
    // The route's pattern, never its URL, which can hold a search or a token.
    if (!refusal) log(`${request.method} ${request.routeOptions.url ?? ''} failed`, error);
    const { status, headers, detail } = refusal ?? OUR_FAULT;
    return reply.code(status).headers(headers).type('application/json').send({ error: detail });
  });
}
