import {
  type CancellationSums,
  type CancellationTarget,
  type Sent,
  timetableApi,
  type TimetableEffects,
} from '@studio/core';

import { call } from './api';

export type PlannedEdit = Sent<typeof timetableApi.effects>['body'];

export function fetchCancellationSums(target: CancellationTarget): Promise<CancellationSums> {
  return call(timetableApi.sums, { body: target });
}

export function fetchEffects(edit: PlannedEdit): Promise<TimetableEffects> {
  return call(timetableApi.effects, { body: edit });
}
