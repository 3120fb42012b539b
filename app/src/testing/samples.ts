import {
  type Client,
  FIRST_STUDIO_DETAILS,
  type Session,
  type Studio,
  type Term,
} from '@studio/core';

import { newId } from '../services/ids';

export function aStudio(changes: Partial<Studio> = {}): Studio {
  return {
    ...FIRST_STUDIO_DETAILS,
    id: newId(),
    owner_id: newId(),
    owner_email: 'maya@example.com',
    has_password: false,
    name: 'Riverside Pilates',
    onboarded: true,
    public_slug: 'riverside',
    public_enabled: true,
    public_url: 'https://example.com/public/riverside',
    currency_digits: 2,
    credit_balance: 20,
    ...changes,
  };
}

export function aClient(changes: Partial<Client> = {}): Client {
  return {
    id: newId(),
    studio_id: newId(),
    first_name: 'Zoë',
    last_name: 'Adams',
    phone: null,
    email: null,
    whatsapp_opt_in: false,
    sms_opt_in: false,
    email_opt_in: false,
    tags: [],
    notes: '',
    source: 'manual',
    pending_phone: null,
    pending_email: null,
    deleted_at: null,
    ...changes,
  };
}

export function aSession(changes: Partial<Session> = {}): Session {
  const date = changes.date ?? '2027-02-08';
  return {
    id: newId(),
    class_id: newId(),
    term_id: newId(),
    name: 'Mat Pilates',
    date,
    start_time: '18:30',
    starts_at: `${date}T18:30:00.000Z`,
    duration_min: 60,
    location: 'Village hall',
    capacity: 12,
    drop_in_price: '8.50',
    status: 'scheduled',
    booked_count: 0,
    held_count: 0,
    moved: false,
    compensation: null,
    ...changes,
  };
}

export function aTerm(changes: Partial<Term> = {}): Term {
  return {
    id: newId(),
    studio_id: newId(),
    name: 'Spring',
    start_date: '2020-01-01',
    end_date: '2099-01-01',
    exclusion_dates: [],
    status: 'active',
    closed_by: null,
    copied_from: null,
    ...changes,
  };
}
