import { type Booking, type Client, fullName } from '@studio/core';
import { type ReactElement, useState } from 'react';

import { refundNote } from '../credits/refundNote';
import { MoveDropInSheet } from '../revenue/MoveDropInSheet';
import { LeaveSheet } from './LeaveSheet';
import { MoveClassSheet } from './MoveClassSheet';

interface Asking {
  booking: Booking;
  client: Client;
  creditNote: Promise<string>;
  moving?: boolean;
}

interface CancelBooking {
  /** Asks what price stands, saying what becomes of the place and the credit. Offers a move too. */
  start: (booking: Booking, client: Client) => void;
  sheet: ReactElement | undefined;
}

export function useCancelBooking(): CancelBooking {
  const [asking, setAsking] = useState<Asking>();
  const onClose = (): void => setAsking(undefined);

  function sheetFor(asked: Asking): ReactElement {
    const { booking, client, moving } = asked;
    if (!moving) {
      const onMove = (): void => setAsking({ ...asked, moving: true });
      return <LeaveSheet {...asked} onMove={onMove} onClose={onClose} />;
    }
    if (booking.type === 'term') return <MoveClassSheet {...asked} onClose={onClose} />;
    const dropIn = { ref_id: booking.id, client_id: client.id, client_name: fullName(client) };
    return <MoveDropInSheet dropIn={dropIn} onClose={onClose} />;
  }

  return {
    start: (booking, client) =>
      setAsking({ booking, client, creditNote: refundNote({ booking_id: booking.id }) }),
    sheet: asking && sheetFor(asking),
  };
}
