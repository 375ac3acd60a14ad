import { Label, type LabelProps } from '@/components/Label';

// In the direction of an Arabic screen, "2 trip.jpg" would be displayed as "trip.jpg 2".
const CONTENT_DIRECTION = { writingDirection: 'auto' } as const;

/** A file name. By default it has one line, truncated in the middle to keep the extension. */
export function MediaName(props: LabelProps) {
  return (
    <Label
      variant="smallStrong"
      numberOfLines={1}
      ellipsizeMode="middle"
      style={CONTENT_DIRECTION}
      {...props}
    />
  );
}
