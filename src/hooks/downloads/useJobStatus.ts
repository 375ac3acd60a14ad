import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '@/constants/limits';
import { useNow } from '@/hooks/app';
import { useFormats } from '@/hooks/language';
import type { DownloadFailure, DownloadJob, JobPhase } from '@/models/downloadJob';
import { isLinkProblem } from '@/models/link';
import { useJobMedia, useJobSpeed } from './useJobs';

/** One line on what a job is doing, or why it is not. */
export function useJobStatus(job: DownloadJob, phase: Exclude<JobPhase, 'retrying'>): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const bytesPerSecond = useJobSpeed(job.id);
  const { gone } = useJobMedia(job);

  function pace(): string {
    if (bytesPerSecond === undefined) return t('downloads.phase.running');
    if (bytesPerSecond < 1) return t('downloads.stalled');
    const speed = formats.bytes(bytesPerSecond);
    if (job.totalBytes === null) return t('downloads.speed', { speed });
    const secondsLeft = Math.max(1, (job.totalBytes - job.doneBytes) / bytesPerSecond);
    return t('downloads.speedAndTime', { speed, time: formats.span(secondsLeft * SECOND_MS) });
  }

  const reason = (failure: DownloadFailure) =>
    isLinkProblem(failure) ? t(`link.problem.${failure}`) : t(`downloads.failure.${failure}`);

  if (phase === 'running') return pace();
  if (phase === 'failed') return reason(job.error ?? 'connection-lost');
  if (phase === 'offline' && job.state === 'queued') return t('downloads.awaitingConnection');
  if (phase !== 'done') return t(`downloads.phase.${phase}`);
  if (gone) return t('downloads.fileGone');
  return job.alreadySaved
    ? t('downloads.alreadySaved')
    : t('downloads.phase.done', { size: formats.bytes(job.doneBytes) });
}

export function useRetryCountdown({ retryAt }: DownloadJob): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const wait = Math.max(SECOND_MS, (retryAt ?? 0) - useNow(SECOND_MS / 4));
  return t('downloads.phase.retrying', { time: formats.span(wait) });
}
