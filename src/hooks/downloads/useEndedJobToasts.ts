import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '@/hooks/app';
import { useToast } from '@/hooks/overlay';
import type { DownloadJob } from '@/models/downloadJob';

const TONES = { done: 'good', duplicate: 'plain', failed: 'bad', cancelled: 'plain' } as const;

/** Announces how each download ends, whichever screen is open. Mount it once. */
export function useEndedJobToasts(): void {
  const { downloads } = useApp();
  const { t } = useTranslation();
  const toast = useToast();

  const announce = useEffectEvent(({ state, alreadySaved, fileName }: DownloadJob) => {
    if (state !== 'done' && state !== 'failed' && state !== 'cancelled') return;
    const ending = alreadySaved ? 'duplicate' : state;
    toast.show({ text: t(`downloads.ended.${ending}`, { name: fileName }), tone: TONES[ending] });
  });

  useEffect(
    () =>
      downloads.store.subscribe(({ jobs }, previous) => {
        for (const job of Object.values(jobs)) {
          const before = previous.jobs[job.id];
          if (before && before.state !== job.state) announce(job);
        }
      }),
    [downloads],
  );
}
