import type { z } from 'zod';

/** One HTTP route. The server implements it and the app calls it from this one description. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** May hold `:id` or `:slug`. */
  path: string;
  summary: string;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
  /** Answers 201 instead of 200. */
  creates?: true;
}

type Param<E extends Endpoint, Name extends string> = E['path'] extends `${string}:${Name}${string}`
  ? Record<Name, string>
  : unknown;

type Params<E extends Endpoint> = Param<E, 'id'> & Param<E, 'slug'>;

type Part<E, Key extends string, Side extends 'sent' | 'parsed'> =
  E extends Record<Key, infer Schema extends z.ZodType>
    ? Record<Key, Side extends 'sent' ? z.input<Schema> : z.output<Schema>>
    : unknown;

/** A body with no required field may be left out. */
type Body<Whole> = Whole extends { body: infer Fields }
  ? Partial<Fields> extends Fields
    ? Partial<Whole>
    : Whole
  : Whole;

/** What a caller sends: `{ id?, slug?, query?, body? }`. */
export type Sent<E extends Endpoint> = Params<E> &
  Part<E, 'query', 'sent'> &
  Body<Part<E, 'body', 'sent'>>;

/** The same after validation, as a handler receives it. */
export type Parsed<E extends Endpoint> = Params<E> &
  Part<E, 'query', 'parsed'> &
  Part<E, 'body', 'parsed'>;

export type Reply<E extends Endpoint> = z.output<E['reply']>;

export type Endpoints = Record<string, Endpoint>;
