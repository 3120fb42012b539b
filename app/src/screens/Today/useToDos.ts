import { useClientToDos } from '../../components/client-pages/useClientToDos';
import { useDraftToDos } from '../../components/credits/useDraftToDos';
import { useLowBalanceToDos } from '../../components/credits/useLowBalanceToDos';
import { usePublishToDos } from '../../components/publishing/usePublishToDos';
import { useNextTermToDos } from '../../components/schedule/useNextTermToDos';
import { useInvitationToDos, useRequestToDos } from '../../components/signups/useRequestToDos';
import type { ToDo } from '../../components/to-do/to-do';
import { useUnmarkedToDos } from './useUnmarkedToDos';
import { useUpdateToDos } from './useUpdateToDos';

/** Among items of one urgency, this is the order. */
export function useToDos(): ToDo[] {
  return [
    ...useDraftToDos(),
    ...useLowBalanceToDos(),
    ...useRequestToDos(),
    ...useInvitationToDos(),
    ...useClientToDos(),
    ...useUnmarkedToDos(),
    ...useNextTermToDos(),
    ...useUpdateToDos(),
    ...usePublishToDos(),
  ];
}
