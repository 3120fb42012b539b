import type { Endpoint, Reply, Sent } from '@studio/core';
import cloneDeep from 'lodash/cloneDeep';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { useCallback, useRef, useState } from 'react';
import { z } from 'zod';

import { newId } from '../../services/ids';
import { ApiError, call } from '../api';
import { expectChange } from '../live/follow';
import { refreshReads } from './query-client';
import { type FormTarget, recover } from './write-recovery';

export interface WriteOptions {
  /** Gets the server's messages about its fields, and is told when it has been saved. */
  form?: FormTarget;
  /** The form starts from suggestions, not from what is saved, so a PATCH sends all of it. */
  whole?: boolean;
}

export interface Write<E extends Endpoint> {
  /** Resolves to the reply, or to undefined once the instructor has been told why not. */
  run: (sent: Sent<E>, multipart?: FormData) => Promise<Reply<E> | undefined>;
  /** The part of a body that `run` would send now, for asking what it would do. */
  changesIn: <Body extends object>(body: Body) => Partial<Body>;
  busy: boolean;
}

/** A write that has not succeeded yet. Asking for the same thing again reuses its key. */
interface Attempt<E extends Endpoint> {
  asked: Sent<E>;
  idempotencyKey: string;
  multipart: FormData | undefined;
  overrideCapacity: boolean;
  running: boolean;
}

function bodyOf<E extends Endpoint>(sent: Sent<E>): object | undefined {
  return (sent as { body?: object }).body;
}

function withBody<E extends Endpoint>(sent: Sent<E>, body: object): Sent<E> {
  return { ...(sent as object), body } as Sent<E>;
}

function requestOf<E extends Endpoint>({ asked, overrideCapacity }: Attempt<E>): Sent<E> {
  return overrideCapacity ? withBody(asked, { ...bodyOf(asked), override_capacity: true }) : asked;
}

/** Leaves out the fields that she did not change, which may have changed elsewhere meanwhile. */
function onlyChanges<E extends Endpoint, Body extends object>(
  { method, body: contract }: E,
  body: Body,
  form: FormTarget,
  unfinished: Iterable<Attempt<E>>,
): Partial<Body> {
  if (method !== 'PATCH' || !(contract instanceof z.ZodObject)) return body;
  // A change whose reply was lost may have landed, so putting it back is a change too.
  const maybeSaved = [...unfinished].flatMap(({ asked }) => Object.keys(bodyOf(asked) ?? {}));
  const fields: Partial<Record<string, z.ZodType>> = contract.shape;
  const needless = form
    .unchangedFields()
    .filter((name) => !maybeSaved.includes(name) && fields[name]?.safeParse(undefined).success);
  return omit(body, needless);
}

async function sendUntilSettled<E extends Endpoint>(
  endpoint: E,
  attempt: Attempt<E>,
  form: FormTarget | undefined,
): Promise<Reply<E> | undefined> {
  for (;;) {
    try {
      return await call(endpoint, requestOf(attempt), attempt);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const step = await recover(error, endpoint, form);
      if (step === 'stop') return undefined;
      if (step === 'override') attempt.overrideCapacity = true;
    }
  }
}

/** Sends a change to the server and deals with every way that can fail. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
  { form, whole }: WriteOptions = {},
): Write<E> {
  const unfinished = useRef(new Set<Attempt<E>>());
  const [runningCount, setRunningCount] = useState(0);

  const changesIn = useCallback<Write<E>['changesIn']>(
    (body) => (form && !whole ? onlyChanges(endpoint, body, form, unfinished.current) : body),
    [endpoint, form, whole],
  );

  const run = useCallback<Write<E>['run']>(
    async (given, multipart) => {
      const body = bodyOf(given);
      const sent = body ? withBody(given, changesIn(body)) : given;
      const attempt = [...unfinished.current].find(
        (earlier) => isEqual(earlier.asked, sent) && earlier.multipart === multipart,
      ) ?? {
        asked: cloneDeep(sent),
        idempotencyKey: newId(),
        multipart,
        overrideCapacity: false,
        running: false,
      };
      // A double tap.
      if (attempt.running) return undefined;

      attempt.running = true;
      unfinished.current.add(attempt);
      setRunningCount((count) => count + 1);
      const followUp = expectChange();
      try {
        const reply = await sendUntilSettled(endpoint, attempt, form);
        if (reply === undefined) {
          // It may have been refused over outdated data.
          void refreshReads();
        } else {
          followUp();
          unfinished.current.delete(attempt);
          form?.markSaved();
        }
        return reply;
      } finally {
        attempt.running = false;
        setRunningCount((count) => count - 1);
      }
    },
    [endpoint, form, changesIn],
  );

  return { run, changesIn, busy: runningCount > 0 };
}

/** Declares a write in its entity's data module, as the hook that screens use. */
export function writeHook<E extends Endpoint>(endpoint: E): (options?: WriteOptions) => Write<E> {
  return function useEndpointWrite(options) {
    return useWrite(endpoint, options);
  };
}
