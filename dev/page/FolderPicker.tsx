import prettyBytes from 'pretty-bytes';
import { useEffect, useState } from 'react';
import type { PhoneCalls } from '../bridge';
import type { PhoneLink } from './connect';
import { Glyph } from './Glyph';
import './FolderPicker.css';

const ROOT_NAME = 'Internal storage';
const MOST_FILES_SHOWN = 100;

type Listing = ReturnType<PhoneCalls['picker']['browse']>;

interface Props {
  link: PhoneLink;
  start: string;
  answer(folder: string | null): void;
}

/** Stands in for Android's folder picker, which also refuses the storage root. */
export function FolderPicker({ link, start, answer }: Props) {
  const [wanted, setWanted] = useState(start);
  const [listing, setListing] = useState<Listing & { wanted: string }>();

  useEffect(() => {
    const { browse } = link.remote('picker');
    void browse(wanted).then((found) => setListing({ ...found, wanted }));
  }, [link, wanted]);

  if (!listing) return null;
  const { folder, entries } = listing;
  const segments = folder.split('/').filter(Boolean);
  const folders = entries.filter((entry) => entry.isFolder);
  const files = entries.filter((entry) => !entry.isFolder);

  return (
    <div className="picker cover" role="dialog" aria-modal aria-label="Folder picker">
      <h2>{segments.at(-1) ?? ROOT_NAME}</h2>
      <nav aria-label="Path">
        {[ROOT_NAME, ...segments].map((name, depth) => (
          <button
            key={depth}
            aria-current={depth === segments.length && 'location'}
            onClick={() => setWanted(segments.slice(0, depth).join('/'))}
          >
            {name}
          </button>
        ))}
      </nav>
      <ul key={folder} tabIndex={0} aria-label="Contents">
        {folders.map(({ name }) => (
          <li key={name}>
            <button onClick={() => setWanted(`${folder}/${name}`)}>
              <Glyph name="folder" />
              <span>{name}</span>
            </button>
          </li>
        ))}
        {files.slice(0, MOST_FILES_SHOWN).map(({ name, size }) => (
          <li key={name} className="file">
            <Glyph name="file" />
            <span>{name}</span>
            <small>{prettyBytes(size)}</small>
          </li>
        ))}
        {files.length > MOST_FILES_SHOWN && (
          <li className="remark">and {files.length - MOST_FILES_SHOWN} more</li>
        )}
        {entries.length === 0 && <li className="remark">No items</li>}
      </ul>
      {folder === '' && <p className="remark">To protect your privacy, open a folder first.</p>}
      <footer>
        <button onClick={() => answer(null)}>Cancel</button>
        <button
          className="confirm"
          autoFocus
          disabled={folder === '' || listing.wanted !== wanted}
          onClick={() => answer(folder)}
        >
          Use this folder
        </button>
      </footer>
    </div>
  );
}
