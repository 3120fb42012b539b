/** What the server, its pages and the embedding site's script say to each other. */

/** Stands in place of a version while there is no schedule to show. */
export const SWITCHED_OFF = 'off';

/** A page that lists rows names its layout in `?rows=`, to be sent a `RowsChange` where one will do. */
export const ROW_LAYOUTS = ['page', 'embed'] as const;
export type RowLayout = (typeof ROW_LAYOUTS)[number];

export const ROWS_EVENT = 'rows';

/** Putting these rows in place of their namesakes turns one version of a page into the next. */
export interface RowsChange {
  from: string;
  to: string;
  html: string;
}

/** The embedding site asks with this, and the frame answers with a `FrameHeight`. */
export const HEIGHT_REQUEST = 'studio-schedule:height?';

/** Asks the embedding site to bring this point of the frame, in pixels from its top, to the top. */
export interface FrameScroll {
  studioScheduleScroll: number;
}

export interface FrameHeight {
  studioScheduleHeight: number;
}
