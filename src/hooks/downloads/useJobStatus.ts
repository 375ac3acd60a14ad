import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '@/constants/limits';
import { useNow } from '@/hooks/app';
import { useFormats } from '@/hooks/language';
import { getRequiredFreeBytes, type DownloadJob, type JobPhase } from '@/models/downloadJob';
import { NETWORK_FAILURES } from '@/models/downloadMachine';
import { roundTimeLeft } from '@/models/timeLeft';
import { useFailureText } from './useFailureText';
import { useJobMedia, useJobSpeed } from './useJobs';

/** Returns one line on what `job` is doing, or why it is not running. */
export function useJobStatus(job: DownloadJob, phase: Exclude<JobPhase, 'retrying'>): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const getFailureText = useFailureText();
  const bytesPerSecond = useJobSpeed(job.id);
  const { gone } = useJobMedia(job);

  function formatTimeLeft(durationMs: number): string {
    const { totalMs, extraMinutesMs } = roundTimeLeft(durationMs);
    if (extraMinutesMs === 0) return formats.span(totalMs);
    return t('downloads.hoursAndMinutes', {
      hours: formats.span(totalMs),
      minutes: formats.span(extraMinutesMs),
    });
  }

  function describeSpeed(): string {
    if (bytesPerSecond === undefined) return t('downloads.phase.running');
    if (bytesPerSecond < 1) return t('downloads.stalled');
    const speed = formats.bytes(bytesPerSecond);
    if (job.totalBytes === null) return t('downloads.speed', { speed });
    const secondsLeft = (job.totalBytes - job.doneBytes) / bytesPerSecond;
    return t('downloads.speedAndTime', { speed, time: formatTimeLeft(secondsLeft * SECOND_MS) });
  }

  function describeFailure(): string {
    const requiredBytes = getRequiredFreeBytes(job);
    if (job.error === 'no-space' && requiredBytes !== null) {
      return t('downloads.failure.needsSpace', { size: formats.bytes(requiredBytes) });
    }
    return getFailureText(job.error ?? 'connection-lost');
  }

  if (phase === 'running') return describeSpeed();
  if (phase === 'failed') return describeFailure();
  if (phase === 'offline' && job.state === 'queued') return t('downloads.awaitingConnection');
  if (phase !== 'done') return t(`downloads.phase.${phase}`);
  if (gone) return t('downloads.fileGone');
  return job.alreadySaved
    ? t('downloads.alreadySaved')
    : t('downloads.phase.done', { size: formats.bytes(job.doneBytes) });
}

/** Returns why the last attempt failed, and the countdown to the next one. */
export function useRetryStatus({ retryAt, error }: DownloadJob) {
  const { t } = useTranslation();
  const formats = useFormats();
  const delayMs = (retryAt ?? 0) - useNow(SECOND_MS / 4);
  const isNetworkFailure = error !== null && NETWORK_FAILURES.includes(error);
  return {
    cause: t(`downloads.retryCause.${isNetworkFailure ? 'network' : 'server'}`),
    // After `retryAt`, the job stays queued until a download slot is free.
    countdown:
      delayMs > 0
        ? t('downloads.phase.retrying', { time: formats.span(delayMs) })
        : t('downloads.phase.queued'),
  };
}
