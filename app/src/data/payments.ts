import { paymentApi } from '@studio/core';

import { writeHook } from './cache/use-write';

export const useRecordPayment = writeHook(paymentApi.record);
export const useWaivePayment = writeHook(paymentApi.waive);
export const useUndoPayment = writeHook(paymentApi.undo);
