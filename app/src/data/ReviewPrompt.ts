import noop from 'lodash/noop';
import { useEffect } from 'react';

import { navigationRef } from '../navigation/use-navigation';
import { askForStoreReview } from '../services/store-review';
import { isOpen } from '../utils/terms';
import { useNudges } from './nudges';
import { useTerms } from './terms';

const TERMS_BEFORE_REVIEW = 3;

/** Asks once, after the third term closes. It waits for a return to Today, so it cuts into no task. */
export function ReviewPrompt(): null {
  const asked = useNudges(({ reviewAsked }) => reviewAsked);
  const closed = useTerms().data?.filter((term) => !isOpen(term)) ?? [];
  const due = !asked && closed.length >= TERMS_BEFORE_REVIEW;

  useEffect(() => {
    if (!due) return;
    return navigationRef.addListener('state', () => {
      if (navigationRef.getCurrentRoute()?.name !== 'Today') return;
      useNudges.setState({ reviewAsked: true });
      askForStoreReview().catch(noop);
    });
  }, [due]);

  return null;
}
