/** What the server, its pages and the embedding site's script say to each other. */

/** Stands in place of a version while there is no schedule to show. */
export const SWITCHED_OFF = 'off';

/** The embedding site asks with this, and the frame answers with a `FrameHeight`. */
export const HEIGHT_REQUEST = 'studio-schedule:height?';

export interface FrameHeight {
  studioScheduleHeight: number;
}
