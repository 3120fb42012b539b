import type { Entity } from './columns';

export interface ListingTables {
  /** At most one for a studio. The copies are in base64, which both engines store alike. */
  studio_photos: Entity & {
    /** For the page. */
    webp: string;
    /** For link previews, as chat apps want a larger JPEG. */
    jpg: string;
  };
}
