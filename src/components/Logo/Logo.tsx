import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { AMBER, MARK } from './mark';

/** A sunset held in a drop of amber. Decorative: set the app's name beside it. */
export function Logo({ size }: { size: number }) {
  const id = useId();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={`${id}glow`} x1="0" y1="0" x2="0" y2="0.75">
            <Stop offset="0" stopColor={AMBER.light} />
            <Stop offset="1" stopColor={AMBER.body} />
          </LinearGradient>
        </Defs>
        <Path d={MARK.drop} fill={`url(#${id}glow)`} />
        <Path d={MARK.farHill} fill={AMBER.deep} />
        <Path d={MARK.nearHill} fill={AMBER.core} />
        <Circle {...MARK.sun} fill={AMBER.shine} />
        <Path
          d={MARK.glint}
          fill="none"
          stroke={AMBER.shine}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
