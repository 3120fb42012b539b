export interface SharedFile {
  /** With its extension, such as `revenue.csv`. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
  encoding?: 'utf8' | 'base64';
}

/** A browser with no share sheet copies the text instead, which the screen should say. */
export type ShareOutcome = 'offered' | 'copied';
