import type { LinkProvider } from '@/ports';
import { refusingProvider } from '@/ports/shipped';

/** Refuses as the shipped provider does, until it is switched. */
export function createSwitchableProvider() {
  const asked: string[] = [];
  let answer: LinkProvider['check'] = refusingProvider.check;
  return {
    asked,
    check(url: string) {
      asked.push(url);
      return answer(url);
    },
    offer(mediaUrl: string) {
      answer = async () => ({ available: true, reason: null, mediaUrl });
    },
    neverAnswer() {
      answer = () => new Promise(() => {});
    },
    refuse() {
      answer = refusingProvider.check;
    },
  };
}

type AdOutcome = 'banner' | 'empty' | 'failure';

export function createRecordingAds() {
  const loads: boolean[] = [];
  let outcome: AdOutcome = 'banner';
  return {
    /** Whether each load was personalized. */
    loads,
    async load(personalized: boolean) {
      loads.push(personalized);
      if (outcome === 'failure') throw new Error('No ad could be loaded.');
      return outcome;
    },
    /** `empty` is what the shipped slot gives. */
    answerWith(next: AdOutcome) {
      outcome = next;
    },
  };
}
