import { messageApi, type MessageDelivery, MY_LINK_DUMMY } from '@studio/core';
import { useQuery } from '@tanstack/react-query';

import { call } from '../api';

export interface OutgoingText {
  /** Undefined until the client's link has come. */
  text: string | undefined;
  fetching: boolean;
  failed: boolean;
  retry: () => void;
}

/**
 * One call fills in a whole message's links as it opens, so that the rest needs no connection.
 * Each call makes new links, so it is never refreshed. They stay out of the saved cache.
 */
export function useOutgoingText({ id, batch_id, body }: MessageDelivery): OutgoingText {
  const linked = body.includes(MY_LINK_DUMMY);
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: [messageApi.handOff.path, batch_id],
    queryFn: () => call(messageApi.handOff, { id: batch_id }),
    enabled: linked,
    staleTime: 'static',
    gcTime: 0,
  });
  return {
    text: linked ? data?.items.find((item) => item.id === id)?.body : body,
    fetching: isFetching,
    failed: isError,
    retry: () => void refetch(),
  };
}
