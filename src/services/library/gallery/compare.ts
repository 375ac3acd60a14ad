import { DAY_MS, SECOND_MS } from '@/constants/limits';
import { isPresent, type SavedMedia } from '@/models/savedMedia';
import type { GalleryFile } from '@/ports';
import { createGroups } from '../catalog/groups';
import { inChunks } from '../chunks';
import type { Records } from '../context';
import { linkTo, measure, type MeasuredFile } from './linking';

const RECORDS_PER_SLICE = 512;
// Longer than any gallery keeps a file in its bin.
const HIDDEN_FOR_MS = 90 * DAY_MS;
// The media store keeps whole seconds, and some memory cards only even ones.
const TIME_PRECISION_MS = 2 * SECOND_MS;

interface Differences {
  changed: Map<string, SavedMedia>;
  /** Ids of second records for one file. */
  duplicateIds: string[];
  /** Records hidden for longer than `HIDDEN_FOR_MS`. */
  expired: SavedMedia[];
  /** The files that no record accounts for. */
  unrecordedFiles: Set<GalleryFile>;
}

const hasSameTime = ({ fileModifiedAt }: SavedMedia, file: GalleryFile) =>
  fileModifiedAt === undefined || Math.abs(file.modifiedAt - fileModifiedAt) <= TIME_PRECISION_MS;

const isInPlace = (media: SavedMedia, file: GalleryFile) =>
  media.fileUri === file.uri && media.displayName === file.name;

/**
 * How a record recognises its file after a change, surest first. A row number alone never does,
 * because the media store numbers its rows afresh when it is rebuilt.
 */
const RECOGNITIONS: ((media: SavedMedia, measured: MeasuredFile) => boolean)[] = [
  // Edited, or back from the bin.
  (media, { file, size }) =>
    isInPlace(media, file) && (isPresent(media) || media.sizeBytes === size),
  // Renumbered.
  (media, { file, size }) => media.displayName === file.name && media.sizeBytes === size,
  // Renamed.
  (media, { file, size }) =>
    media.fileUri === file.uri && media.sizeBytes === size && hasSameTime(media, file),
];

/** A file has two records when it was adopted while its first record could not be read. */
function keepOne(owners: readonly SavedMedia[], differences: Differences): void {
  const kept = owners.find((media) => !media.adopted) ?? owners[0]!;
  for (const media of owners.filter((owner) => owner !== kept)) {
    differences.duplicateIds.push(media.id);
    if (media.favourite) differences.changed.set(kept.id, { ...kept, favourite: true });
  }
}

/** Pairs what has not changed, with no call for any file. Gives the records left over. */
async function pairUnchanged(
  { ports, catalog }: Records,
  files: GalleryFile[],
  differences: Differences,
) {
  const paired: SavedMedia[] = [];
  await inChunks(ports.shell, files, RECORDS_PER_SLICE, (chunk) => {
    for (const file of chunk) {
      const before = paired.length;
      for (const media of catalog.named(file.name)) {
        if (isPresent(media) && isInPlace(media, file) && hasSameTime(media, file))
          paired.push(media);
      }
      if (paired.length === before) differences.unrecordedFiles.add(file);
      else if (paired.length > before + 1) keepOne(paired.slice(before), differences);
    }
  });
  if (paired.length === catalog.presentCount()) return catalog.hidden();
  const settled = new Set(paired);
  return catalog.all().filter((media) => !settled.has(media));
}

async function pairChanged({ ports }: Records, unpaired: SavedMedia[], differences: Differences) {
  const recordsByUriOrName = createGroups<SavedMedia>();
  const presentFirst = [...unpaired.filter(isPresent), ...unpaired.filter((it) => !isPresent(it))];
  await inChunks(ports.shell, presentFirst, RECORDS_PER_SLICE, (chunk) => {
    for (const media of chunk) {
      recordsByUriOrName.add(media.fileUri, media);
      recordsByUriOrName.add(media.displayName, media);
    }
  });
  const getCandidates = (file: GalleryFile) => [
    ...recordsByUriOrName.get(file.uri),
    ...recordsByUriOrName.get(file.name),
  ];
  const filesWithCandidates = [...differences.unrecordedFiles].filter(
    (file) => getCandidates(file).length > 0,
  );
  const measuredFiles = await measure(ports, filesWithCandidates);

  for (const recognises of RECOGNITIONS) {
    await inChunks(ports.shell, measuredFiles, RECORDS_PER_SLICE, (chunk) => {
      for (const measured of chunk) {
        const { file, size } = measured;
        const owner = getCandidates(file).find(
          (media) => !differences.changed.has(media.id) && recognises(media, measured),
        );
        if (owner && differences.unrecordedFiles.delete(file)) {
          differences.changed.set(owner.id, linkTo({ ...owner, sizeBytes: size }, file));
        }
      }
    });
  }
}

/** Read-only. Rejects if any gallery call fails. */
export async function compareWithGallery(records: Records): Promise<Differences> {
  const { gallery, clock } = records.ports;
  const differences: Differences = {
    changed: new Map(),
    duplicateIds: [],
    expired: [],
    unrecordedFiles: new Set(),
  };
  const unpaired = await pairUnchanged(records, await gallery.list(), differences);
  if (differences.unrecordedFiles.size > 0 && unpaired.length > 0)
    await pairChanged(records, unpaired, differences);

  const now = clock.now();
  for (const media of unpaired) {
    const { id, missingSince } = media;
    if (differences.changed.has(id)) continue;
    if (missingSince === undefined) differences.changed.set(id, { ...media, missingSince: now });
    else if (now - missingSince > HIDDEN_FOR_MS) differences.expired.push(media);
  }
  return differences;
}
