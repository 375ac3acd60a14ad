import { useState, type SyntheticEvent } from 'react';
import type { SampleLink } from '../../sampleServer';
import { Group } from './parts';

// It goes to the link provider, which refuses it without a request.
const SOCIAL_POST = { label: 'Social post', url: 'https://www.instagram.com/p/sample/' };

export function Links({ links, send }: { links: SampleLink[]; send(text: string): void }) {
  const [text, setText] = useState('');

  function submit(event: SyntheticEvent) {
    event.preventDefault();
    send(text);
    setText('');
  }

  return (
    <Group title="From another app">
      <form onSubmit={submit}>
        <input
          aria-label="Text to send in"
          placeholder="Text to send in"
          value={text}
          onChange={(event) => setText(event.target.value)}
        />
        <button disabled={text === ''}>Send in</button>
      </form>
      <h3>Sample links</h3>
      <div className="buttons">
        {[...links, SOCIAL_POST].map(({ label, url }) => (
          <a
            key={url}
            href={url}
            onClick={(event) => {
              event.preventDefault();
              send(url);
            }}
          >
            {label}
          </a>
        ))}
      </div>
    </Group>
  );
}
