import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useLook } from '@/hooks/theme';
import { CANVAS, DRAWINGS, type IllustrationName } from './drawings';
import { pensFor } from './styles';

interface Props {
  name: IllustrationName;
  /** The width. The height follows at 5:4. */
  size?: number;
}

/** A decorative line drawing: the text beside it carries the meaning. */
export function Illustration({ name, size = CANVAS.width }: Props) {
  const { colors } = useLook();
  const pens = pensFor(colors);

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={(size * CANVAS.height) / CANVAS.width}
        viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      >
        <G strokeWidth={2.25} strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[name].map(([pen, path, transform], index) => (
            <Path key={`${name}${index}`} d={path} transform={transform} {...pens[pen]} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
