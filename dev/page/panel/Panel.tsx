import { EDITIONS } from '@/constants/sources';
import type { MediaKind } from '@/models/media';
import { EDITION_IDS } from '@/models/settings';
import type { ServiceContainer } from '@/services';
import { TEST_CRASH } from '../../bridge';
import type { PhoneLink } from '../connect';
import { breakRender } from '../renderFault';
import { Links } from './Links';
import { Observed } from './Observed';
import { Group, PanelSwitch } from './parts';
import { usePanel } from './usePanel';
import './Panel.css';

/** Everything that happens to a phone from outside the app. */
export function Panel({ link, services }: { link: PhoneLink; services: ServiceContainer }) {
  const { calls, state, outcome, setOutcome, act } = usePanel(link);
  if (!state) return <aside className="panel" />;
  const settings = services.settings.store.getState;

  // Statuses arrive while the user is in WhatsApp, so the app sees a return as well.
  async function viewStatus(kind: MediaKind) {
    await calls.setForeground(false);
    await calls.addStatus(kind, settings().edition, settings().statusFolderUri);
  }

  async function addStatus(kind: MediaKind) {
    const { away } = link.system.getState();
    await act(viewStatus(kind), 'A contact has posted a status.');
    await calls.setForeground(!away);
  }

  async function addAccount() {
    setOutcome(`Its folder is ${await calls.addAccount(settings().edition)}`);
  }

  return (
    <aside className="panel" aria-label="Dev phone" lang="en">
      <header>
        <h1>Dev phone</h1>
        <p aria-live="polite">{outcome || 'Esc goes back. Reloading the page restarts the app.'}</p>
      </header>
      <div className="groups">
        <Group title="Phone">
          <PanelSwitch
            label="Airplane mode"
            on={state.connection === 'offline'}
            onChange={(on) => act(calls.setConnection(on ? 'offline' : 'wifi'))}
          />
          <PanelSwitch
            label="On mobile data"
            on={state.connection === 'mobile'}
            disabled={state.connection === 'offline'}
            onChange={(on) => act(calls.setConnection(on ? 'mobile' : 'wifi'))}
          />
          <PanelSwitch
            label="Fill the disk"
            on={state.diskFull}
            onChange={(on) => act(calls.setDiskFull(on))}
          />
          <div className="buttons">
            <button onClick={() => act(services.background.run(), 'The background task has run.')}>
              Run the background task
            </button>
          </div>
        </Group>
        <Group title="Messaging apps">
          {EDITION_IDS.map((edition) => (
            <PanelSwitch
              key={edition}
              label={`Installed: ${EDITIONS[edition].name}`}
              on={state.installed[edition]}
              onChange={(on) => act(calls.setInstalled(edition, on))}
            />
          ))}
          <div className="buttons">
            <button onClick={() => addStatus('image')}>Add a photo status</button>
            <button onClick={() => addStatus('video')}>Add a video status</button>
            <button onClick={addAccount}>Sign in a second account</button>
            <button
              onClick={() =>
                act(
                  calls.revoke(settings().statusFolderUri),
                  'The grant is gone. The next scan finds out.',
                )
              }
            >
              Revoke the grant
            </button>
          </div>
        </Group>
        <Group title="Faults">
          <div className="buttons">
            <button onClick={() => reportError(new Error(TEST_CRASH))}>Test crash</button>
            <button onClick={() => void Promise.reject(new Error(TEST_CRASH))}>
              Unhandled rejection
            </button>
            <button
              onClick={() => setOutcome(breakRender() ? '' : 'Go to a screen with a banner first.')}
            >
              Render error
            </button>
          </div>
        </Group>
        <Links
          links={state.sampleLinks}
          send={(text) => act(calls.setForeground(true).then(() => calls.shareText(text)))}
        />
        <Observed seen={state.seen} />
      </div>
    </aside>
  );
}
