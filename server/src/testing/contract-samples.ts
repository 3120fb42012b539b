import * as core from '@studio/core';
import { z } from 'zod';

import { START, TODAY } from '../../../testing/arrange';

type Schema = z.core.JSONSchema.JSONSchema;

/** Where a value sits in a request, such as `['body', 'audience', 'id']`. */
export type Slot = (string | number)[];

export interface SampleRequest {
  id?: string;
  slug?: string;
  query?: Record<string, unknown>;
  body?: unknown;
  upload?: FormData;
}

/** One row's id for each kind of thing, keyed as fields name it: `client`, `term` and so on. */
export type Ids = Record<string, string>;

/** Every endpoint that core describes. */
export const endpoints: core.Endpoint[] = Object.entries(core)
  .filter(([name]) => name.endsWith('Api'))
  .flatMap(([, group]) => Object.values(group as core.Endpoints));

const KIND_BY_SEGMENT: Record<string, string> = {
  terms: 'term',
  classes: 'class',
  sessions: 'session',
  clients: 'client',
  bookings: 'booking',
  packs: 'pack',
  payments: 'payment',
  forms: 'form',
  'signup-requests': 'request',
  notices: 'notice',
  batches: 'batch',
  deliveries: 'delivery',
  'mcp-tokens': 'token',
};

const TEXT_BY_NAME: Record<string, string> = {
  start_time: '10:00',
  email: 'sample@example.com',
  phone: '07700 900456',
  timezone: 'Europe/London',
  currency: 'GBP',
  country: 'GB',
  paid: 'true',
  wait: 'false',
  drafts: 'true',
  keep: '1',
  usable: 'true',
  password: 'long enough',
  product_id: 'credits_50',
  amount: '1',
  price: '1',
  drop_in_price: '1',
  term_price: '1',
};

function product<Value>(choices: [string, Value[]][]): Record<string, Value>[] {
  return choices.reduce<Record<string, Value>[]>(
    (objects, [name, values]) =>
      objects.flatMap((object) => values.map((value) => ({ ...object, [name]: value }))),
    [{}],
  );
}

function objectSamples(schema: Schema, ids: Ids, nested: boolean): unknown[] {
  // A create's own new id and a page's cursor are the caller's to leave out.
  const fields = Object.entries(schema.properties ?? {}).filter(
    ([name]) => name !== 'cursor' && (nested || name !== 'id'),
  );
  return product(fields.map(([name, field]) => [name, samples(field as Schema, name, ids)])).map(
    (object) => ('id' in object ? { ...object, id: ids[String(object.type)] } : object),
  );
}

function samples(schema: Schema, name: string, ids: Ids): unknown[] {
  const variants = schema.oneOf ?? schema.anyOf;
  if (variants) {
    const taken =
      variants[0]?.type === 'object'
        ? variants.filter(({ type }) => type === 'object')
        : variants.slice(0, 1);
    return taken.flatMap((variant) => samples(variant, name, ids));
  }
  if (schema.const !== undefined) return [schema.const];
  if (schema.enum) return name === 'type' ? schema.enum : schema.enum.slice(0, 1);
  if (schema.type === 'object') return objectSamples(schema, ids, name !== '');
  if (schema.type === 'array')
    return samples(schema.items as Schema, name.replace(/s$/, ''), ids).map((item) => [item]);
  if (schema.type?.includes('boolean')) return [true];
  if (!schema.type?.includes('string')) return [Math.max(1, schema.minimum ?? 1)];
  if (schema.format === 'uuid') return [ids[name.replace(/^invite_|_id$/g, '')]];
  if (schema.format === 'date') return [core.addDays(TODAY, 7)];
  if (schema.format === 'date-time') return [START];
  return [TEXT_BY_NAME[name] ?? 'sample'];
}

/** Well-formed requests for an endpoint, with every field given: one for each variant it takes. */
export function sampleRequests(endpoint: core.Endpoint, ids: Ids): SampleRequest[] {
  const [, segment] = /([\w-]+)\/:id/.exec(endpoint.path) ?? [];
  const parts = (['query', 'body'] as const).flatMap((part): [string, unknown[]][] => {
    const contract = endpoint[part];
    return contract
      ? [
          [
            part,
            samples(z.toJSONSchema(contract, { io: 'input', unrepresentable: 'any' }), '', ids),
          ],
        ]
      : [];
  });
  const id = segment && (ids[KIND_BY_SEGMENT[segment] ?? segment] ?? `no ${segment} to walk`);
  const slug = endpoint.path.startsWith('/public') ? ids.schedule_slug : ids.form_slug;
  return product(parts).map((request) => ({
    ...request,
    ...(id && { id }),
    ...(endpoint.path.includes(':slug') && { slug }),
  }));
}

/** Every place in a request that holds a value, containers included. */
export function slotsOf(value: unknown, at: Slot = []): Slot[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [...at, key],
    ...slotsOf(inner, [...at, key]),
  ]);
}
