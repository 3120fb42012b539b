import {
  createNavigationContainerRef,
  useNavigation as useAnyNavigation,
} from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { StackParams } from './routes';

/** For code outside any screen, such as a notice being tapped. */
export const navigationRef = createNavigationContainerRef<StackParams>();

export function useNavigation(): StackNavigationProp<StackParams> {
  return useAnyNavigation<StackNavigationProp<StackParams>>();
}
