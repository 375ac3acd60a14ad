import { useEffect, useState } from 'react';
import { TEST_CRASH } from '../bridge';
import { createListeners } from '../phone/listeners';

// The sample banner is the one piece of the dev phone that renders inside the app's own tree.
const banners = createListeners<boolean>();

export function useRenderFault() {
  const [broken, setBroken] = useState(false);
  useEffect(() => banners.subscribe(setBroken), []);
  if (broken) throw new Error(TEST_CRASH);
}

/** False when no banner is showing. */
export function breakRender(): boolean {
  const showing = banners.any();
  banners.emit(true);
  return showing;
}
