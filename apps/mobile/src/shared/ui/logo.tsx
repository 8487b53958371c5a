import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useColorToken } from './use-color-token';

interface LogoMarkProps {
  size: number;
  barColor: string;
  lineColor: string;
}

/** Level bars that become lines of text. */
export function LogoMark({ size, barColor, lineColor }: LogoMarkProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <G fill={barColor}>
        <Rect x={16} y={38} width={11} height={24} rx={5.5} />
        <Rect x={32} y={22} width={11} height={56} rx={5.5} />
      </G>
      <G fill={lineColor}>
        <Rect x={50} y={28.5} width={34} height={11} rx={5.5} />
        <Rect x={50} y={44.5} width={34} height={11} rx={5.5} />
        <Rect x={50} y={60.5} width={21} height={11} rx={5.5} />
      </G>
    </Svg>
  );
}

export function Logo({ size }: { size: number }): ReactNode {
  const barColor = useColorToken('hero-accent');
  const lineColor = useColorToken('hero-foreground');

  return (
    <View aria-hidden className="bg-hero" style={{ borderRadius: size * 0.28 }}>
      <LogoMark size={size} barColor={barColor} lineColor={lineColor} />
    </View>
  );
}
