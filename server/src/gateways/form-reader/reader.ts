import type { Question as FormQuestion, ScannedField } from '@studio/core';

export type Question = Omit<FormQuestion, 'required'>;

/** Values as written on the paper, by key. What was not found is left out. */
export type Readings = Map<string, ScannedField>;

export interface FormReader {
  /** Looks for `CLIENT_DETAILS` and the questions in a JPEG. Takes one photo at a time. */
  read(photo: Buffer, questions: readonly Question[]): Promise<Readings>;
  close(): Promise<void>;
}

export const CLIENT_DETAILS = ['first_name', 'last_name', 'phone', 'email'] as const;

export const READ_TIMEOUT_MS = 45_000;
