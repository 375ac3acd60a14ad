import { useHeightClass } from '@/hooks/accessibility';
import type { IllustrationName } from './drawings';
import { Illustration } from './Illustration';

const MEDIUM_WIDTH = 112;

/** A screen's main drawing. It shrinks or hides so that the text and buttons stay in view. */
export function HeroIllustration({ name }: { name: IllustrationName }) {
  const heightClass = useHeightClass();
  if (heightClass === 'compact') return null;
  return <Illustration name={name} size={heightClass === 'medium' ? MEDIUM_WIDTH : undefined} />;
}
