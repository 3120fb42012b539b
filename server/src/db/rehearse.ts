import type { Scope, Store } from './store';

class Finished<Result> extends Error {
  constructor(readonly result: Result) {
    super('The rehearsal is over.');
  }
}

/** Runs `work` under the studio's lock, then rolls it back: nothing is kept or announced. */
export function rehearse<Result>(
  store: Pick<Store, 'write'>,
  studioId: string,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  return store
    .write(studioId, async (scope) => {
      throw new Finished(await work(scope));
    })
    .catch((thrown: unknown) => {
      if (thrown instanceof Finished) return thrown.result as Result;
      throw thrown;
    });
}
