import { ON_ACCENT } from '@studio/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AccentGradient } from './AccentGradient';
import { brandArt } from './brandArt';

export function BrandMark({ size = 72 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <AccentGradient radius={size * 0.28} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={brandArt.body}
            stroke={ON_ACCENT}
            strokeWidth={brandArt.bodyWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
          <Circle {...brandArt.head} fill={ON_ACCENT} />
        </Svg>
      </View>
    </View>
  );
}
