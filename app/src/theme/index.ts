export { appearances, useAppearance } from './appearance';
export type { Appearance } from './appearance';
export { useBundledFonts } from './fonts';
export { useNavigationTheme } from './libraryThemes';
export { useLook } from './look';
export type { Ink, Tone } from './look';
export { LookProvider } from './LookProvider';
export { useArrival, usePressSpring } from './motion';
export * from './tokens';
