import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { readAddressBook } from '../../services/contacts';
import type { AddressBook } from '../../services/contacts.types';

type Reading = AddressBook | 'loading' | 'failed';

/** Reads the address book, and again on coming back from the phone's settings. */
export function useAddressBook(): { book: Reading; retry: () => void } {
  const [book, setBook] = useState<Reading>('loading');
  const read = useCallback((mayAsk: boolean) => {
    readAddressBook(mayAsk).then(setBook, () => setBook('failed'));
  }, []);

  useEffect(() => {
    read(true);
    // Never asks: Android's own permission dialog also ends with the app turning active.
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') read(false);
    });
    return () => watch.remove();
  }, [read]);

  return { book, retry: () => read(true) };
}
