import type { Client } from '@studio/core';

import { useNavigation } from '../../navigation/use-navigation';

/** Turns a client's page into that of whoever stayed. */
export function useFollowMerge(): (kept: Client) => void {
  const navigation = useNavigation();
  return ({ id }) => navigation.setParams({ clientId: id });
}
