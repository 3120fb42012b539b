import type { WallTime } from '@studio/core';

import type { FieldProps } from './FieldFrame';

/** Shared by the phone's time field and its web twin. */
export interface TimeFieldProps extends FieldProps {
  value: WallTime | null;
  onChange: (time: WallTime) => void;
}
