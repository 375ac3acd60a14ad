import fc from 'fast-check';
import { expect, it } from 'vitest';
import * as v from 'valibot';
import { downloadJobSchema, hasEnded, isClosed, type DownloadJob } from '@/models/downloadJob';
import { createJob, nextJob, type JobEvent } from '@/models/downloadMachine';
import type { DownloadOffer } from '@/models/link';
import type { SavedMedia } from '@/models/savedMedia';

const NEXT_STATES: Record<DownloadJob['state'], DownloadJob['state'][]> = {
  queued: ['running', 'paused', 'cancelled'],
  running: ['queued', 'paused', 'failed', 'cancelled', 'done'],
  paused: ['queued', 'cancelled'],
  failed: ['queued', 'cancelled'],
  cancelled: [],
  done: [],
};

function offerOf(resumable: boolean): DownloadOffer {
  const url = 'https://localhost/clip.mp4';
  const file = { finalUrl: url, fileName: 'clip.mp4', mime: 'video/mp4', size: 9, validator: null };
  return { url, source: 'web', file: { ...file, resumable } };
}

const media = { id: 'saved', displayName: 'clip.mp4', mime: 'video/mp4' } as SavedMedia;
const event = fc.constantFrom<JobEvent[]>(
  ...(['start', 'start', 'pause', 'resume', 'retry', 'cancel', 'interrupted'] as const).map(
    (type) => ({ type }),
  ),
  { type: 'hold', hold: 'offline' },
  { type: 'hold', hold: 'needs-wifi' },
  { type: 'hold', hold: null },
  { type: 'relink', offer: offerOf(true) },
  { type: 'described', file: offerOf(false).file },
  { type: 'measured', heldBytes: 4 },
  { type: 'fetched', size: 9 },
  { type: 'saved', media, alreadySaved: false },
  { type: 'setback', error: 'connection-lost' },
  { type: 'setback', error: 'server-busy' },
  { type: 'setback', error: 'link-expired' },
);

it('makes exactly the allowed moves, and every job it gives is sound', () => {
  const seen = new Set<string>();
  const events = fc.array(event, { minLength: 20, maxLength: 40 });
  const property = fc.property(fc.boolean(), events, (resumable, story) => {
    story.reduce(
      (before, happening) => {
        const job = nextJob(Object.freeze(before), happening, 0);
        if (job.state !== before.state) seen.add(`${before.state} > ${job.state}`);
        const wasRetried = before.state === 'failed' && job.state === 'queued';

        expect(v.is(downloadJobSchema, job)).toBe(true);
        expect(job.attempts).toBe(before.attempts + Number(wasRetried));
        expect(job.url === '').toBe(isClosed(job));
        expect(job.endedAt !== null).toBe(hasEnded(job));
        if (job.state === 'paused') expect(job.resumable).toBe(true);
        if (job.state === 'failed') expect(job.error).not.toBeNull();
        return job;
      },
      createJob('job', offerOf(resumable), 0),
    );
  });
  fc.assert(property, { seed: 3, numRuns: 400 });

  const allowed = Object.entries(NEXT_STATES).flatMap(([from, all]) =>
    all.map((to) => `${from} > ${to}`),
  );
  expect(seen).toEqual(new Set(allowed));
});
