import type { Seen } from '../../phone/system';
import { Group } from './parts';

const MOST_LINES = 5;

function Fact({ name, lines }: { name: string; lines: string[] }) {
  const newestFirst = lines.slice(-MOST_LINES).reverse();
  return (
    <div>
      <dt>{name}</dt>
      {lines.length === 0 && <dd>Nothing</dd>}
      {newestFirst.map((line, index) => (
        <dd key={index}>{line}</dd>
      ))}
    </div>
  );
}

export function Observed({ seen }: { seen: Seen }) {
  const { shares, reports, openedApps, scheduledMinutes, keptAwake } = seen;
  return (
    <Group title="What the app has done">
      <dl>
        <Fact
          name="Shared"
          lines={shares.map(
            ({ to, files }) =>
              `${to ?? 'Share sheet'}: ${files.map(({ name }) => name).join(', ')}`,
          )}
        />
        <Fact
          name="Reported"
          lines={reports.map(({ errorCode, screen }) => `${errorCode} on ${screen}`)}
        />
        <Fact name="Opened" lines={openedApps} />
        <Fact name="Scheduled" lines={scheduledMinutes ? [`Every ${scheduledMinutes} min`] : []} />
        <Fact name="Screen" lines={[keptAwake ? 'Kept awake' : 'May sleep']} />
      </dl>
    </Group>
  );
}
