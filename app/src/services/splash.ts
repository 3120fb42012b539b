import { hide, preventAutoHideAsync } from 'expo-splash-screen';

export function holdSplash(): void {
  void preventAutoHideAsync();
}

export function releaseSplash(): void {
  hide();
}
