import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { App } from '@/App';
import type { ServiceContainer } from '@/services';
import type { PhoneLink } from './connect';
import { FolderPicker } from './FolderPicker';
import { Glyph } from './Glyph';
import { Panel } from './panel/Panel';
import './DevPhone.css';

const FRAMED_FROM_WIDTH = 600;
const isBare = new URLSearchParams(location.search).has('bare');

const KILLED_BECAUSE = {
  replaced: 'The app is now running in another tab.',
  'server-gone': 'The dev server has stopped.',
};

function Cover({ text, action, onPress }: { text: string; action: string; onPress(): void }) {
  return (
    <div className="cover home">
      <p>{text}</p>
      <button onClick={onPress}>{action}</button>
    </div>
  );
}

export function DevPhone({ link, services }: { link: PhoneLink; services: ServiceContainer }) {
  const { picker, away, killed, windowColor } = useStore(link.system);
  const { width } = useWindowDimensions();
  const framed = width >= FRAMED_FROM_WIDTH && !isBare;
  const { setForeground } = link.remote('panel');
  const restart = () => location.reload();

  return (
    <div className={framed ? 'desk framed' : 'desk'}>
      <div className="handset">
        <div className="display" style={{ background: windowColor }}>
          <div
            className="app"
            inert={Boolean(picker || killed)}
            aria-hidden={picker ? true : undefined}
          >
            <App services={services} />
          </div>
          {picker && <FolderPicker link={link} {...picker} />}
          {away && framed && (
            <Cover
              text="Amberkeep is in the background."
              action="Return to the app"
              onPress={() => setForeground(true)}
            />
          )}
          {killed && (
            <Cover text={KILLED_BECAUSE[killed]} action="Start it here" onPress={restart} />
          )}
        </div>
        {framed && (
          <div className="keys">
            <button title="Escape key" onClick={() => link.pressBack() || setForeground(false)}>
              <Glyph name="back" />
            </button>
            <button title="Home key" onClick={() => setForeground(away)}>
              <Glyph name="home" />
            </button>
            <button title="Restart the app" onClick={restart}>
              <Glyph name="restart" />
            </button>
          </div>
        )}
      </div>
      {framed && !killed && <Panel link={link} services={services} />}
    </div>
  );
}
