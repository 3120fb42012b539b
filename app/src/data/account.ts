import { accountApi } from '@studio/core';

import { writeHook } from './cache/use-write';

export const useRequestCode = writeHook(accountApi.requestCode);
export const useVerify = writeHook(accountApi.verify);
export const useSetPassword = writeHook(accountApi.setPassword);
export const useDeleteAccount = writeHook(accountApi.deleteStudio);
export const useSignOutOthers = writeHook(accountApi.signOutOthers);
