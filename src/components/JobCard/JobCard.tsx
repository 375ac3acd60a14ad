import { useJob } from '@/hooks/downloads';
import { isClosed } from '@/models/downloadJob';
import { ClosedJob } from './ClosedJob';
import { OpenJob } from './OpenJob';

/** Watches its own job, so that progress redraws no other row. */
export function JobCard({ id }: { id: string }) {
  const job = useJob(id);
  if (!job) return null;
  return isClosed(job) ? <ClosedJob job={job} /> : <OpenJob job={job} />;
}
