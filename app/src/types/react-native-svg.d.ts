import 'react-native-svg';

declare module 'react-native-svg' {
  // Phosphor's icon sources pass this prop, which only the web build reads.
  interface SvgProps {
    className?: string;
  }
}
