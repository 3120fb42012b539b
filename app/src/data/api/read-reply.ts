import { shape } from '@studio/core';
import { z } from 'zod';

/**
 * Fits data to a reply's contract, whichever release wrote it. A missing field reads as blank and
 * an unknown choice as a known one, so screens can trust their types. Data of some other kind,
 * such as a Wi-Fi sign-in page, does not fit.
 */

class Misfit extends Error {}

type Fit = (given: unknown) => unknown;

/** Nothing can stand in for these. */
const ESSENTIAL = new Set(['id', 'token', 'items', 'revision']);

function isRecord(given: unknown): given is Record<string, unknown> {
  return typeof given === 'object' && given !== null && !Array.isArray(given);
}

function fitPlain(blank: string | number | boolean): Fit {
  return (given) => {
    if (given == null) return blank;
    if (typeof given !== typeof blank) throw new Misfit();
    return given;
  };
}

function fitObject({ shape: fields, def }: z.ZodObject<Record<string, z.ZodType>>): Fit {
  const parts = Object.entries(fields).map(([name, field]) => ({
    name,
    fit: fitFor(field),
    essential: ESSENTIAL.has(name) && !field.safeParse(undefined).success,
  }));
  return (given) => {
    const record = given ?? {};
    if (!isRecord(record)) throw new Misfit();
    const fitted: Record<string, unknown> = {};
    if (def.catchall) {
      for (const [name, value] of Object.entries(record))
        fitted[name] = fitFor(def.catchall)(value);
    }
    for (const { name, fit, essential } of parts) {
      if (essential && record[name] === undefined) throw new Misfit();
      const value = fit(record[name]);
      if (value !== undefined) fitted[name] = value;
    }
    return fitted;
  };
}

function buildFit(schema: z.core.$ZodType): Fit {
  if (schema instanceof z.ZodString) return fitPlain(schema === shape.money ? '0' : '');
  if (schema instanceof z.ZodNumber) return fitPlain(0);
  if (schema instanceof z.ZodBoolean) return fitPlain(false);
  if (schema instanceof z.ZodObject) return fitObject(schema);
  if (schema instanceof z.ZodRecord) return (given) => given ?? {};
  if (schema instanceof z.ZodEnum) {
    const known: unknown[] = schema.options;
    const standIn = known.includes('other') ? 'other' : known[0];
    return (given) => (known.includes(given) ? given : standIn);
  }
  if (schema instanceof z.ZodArray) {
    const fit = fitFor(schema.element);
    return (given) => {
      const items = given ?? [];
      if (!Array.isArray(items)) throw new Misfit();
      return items.map(fit);
    };
  }
  if (schema instanceof z.ZodNullable) {
    const fit = fitFor(schema.unwrap());
    return (given) => (given == null ? null : fit(given));
  }
  if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
    const fit = fitFor(schema.unwrap());
    return (given) => (given === undefined ? schema.parse(undefined) : fit(given));
  }
  return (given) => given;
}

const fits = new WeakMap<z.core.$ZodType, Fit>();

function fitFor(schema: z.core.$ZodType): Fit {
  const fit = fits.get(schema) ?? buildFit(schema);
  fits.set(schema, fit);
  return fit;
}

function sharesNoField(schema: z.ZodType, given: unknown): boolean {
  if (!(schema instanceof z.ZodObject) || !isRecord(given)) return false;
  const names = Object.keys(schema.shape);
  return !names.some((name) => name in given) && !schema.safeParse(given).success;
}

/** Undefined when the data does not fit. */
export function readReply<Data>(schema: z.ZodType<Data>, given: unknown): Data | undefined {
  if (given == null || sharesNoField(schema, given)) return undefined;
  try {
    return fitFor(schema)(given) as Data;
  } catch (error) {
    if (error instanceof Misfit) return undefined;
    throw error;
  }
}
