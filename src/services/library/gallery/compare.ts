import { DAY_MS, SECOND_MS } from '@/constants/limits';
import { isPresent, type SavedMedia } from '@/models/savedMedia';
import type { GalleryFile } from '@/ports';
import { createGroups } from '../catalog/groups';
import { forEachChunk } from '../chunks';
import type { Records } from '../context';
import { linkToFile, measure, type MeasuredFile } from './linking';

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
 * The rules that match a record to a changed file, most reliable first. A row id alone is never
 * enough, because the media store reassigns ids when it is rebuilt.
 */
const MATCH_RULES: ((media: SavedMedia, measured: MeasuredFile) => boolean)[] = [
  // Edited, or restored from the trash.
  (media, { file, size }) =>
    isInPlace(media, file) && (isPresent(media) || media.sizeBytes === size),
  // Renumbered.
  (media, { file, size }) => media.displayName === file.name && media.sizeBytes === size,
  // Renamed.
  (media, { file, size }) =>
    media.fileUri === file.uri && media.sizeBytes === size && hasSameTime(media, file),
];

/** A file has two records when it was adopted while its first record could not be read. */
function mergeDuplicates(duplicates: readonly SavedMedia[], differences: Differences): void {
  const primary = duplicates.find((media) => !media.adopted) ?? duplicates[0]!;
  for (const media of duplicates.filter((record) => record !== primary)) {
    differences.duplicateIds.push(media.id);
    if (media.favourite) differences.changed.set(primary.id, { ...primary, favourite: true });
  }
}

/** Matches unchanged `files` without a port call per file, and returns the unmatched records. */
async function matchUnchangedFiles(
  { ports, catalog }: Records,
  files: GalleryFile[],
  differences: Differences,
) {
  const matched: SavedMedia[] = [];
  await forEachChunk(ports.shell, files, RECORDS_PER_SLICE, (chunk) => {
    for (const file of chunk) {
      const startIndex = matched.length;
      for (const media of catalog.named(file.name)) {
        if (isPresent(media) && isInPlace(media, file) && hasSameTime(media, file))
          matched.push(media);
      }
      if (matched.length === startIndex) differences.unrecordedFiles.add(file);
      else if (matched.length > startIndex + 1)
        mergeDuplicates(matched.slice(startIndex), differences);
    }
  });
  if (matched.length === catalog.presentCount()) return catalog.hidden();
  const matchedSet = new Set(matched);
  return catalog.all().filter((media) => !matchedSet.has(media));
}

async function matchChangedFiles(
  { ports }: Records,
  unmatched: SavedMedia[],
  differences: Differences,
) {
  const recordsByUriOrName = createGroups<SavedMedia>();
  const presentFirst = [
    ...unmatched.filter(isPresent),
    ...unmatched.filter((media) => !isPresent(media)),
  ];
  await forEachChunk(ports.shell, presentFirst, RECORDS_PER_SLICE, (chunk) => {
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

  for (const isMatch of MATCH_RULES) {
    await forEachChunk(ports.shell, measuredFiles, RECORDS_PER_SLICE, (chunk) => {
      for (const measured of chunk) {
        const { file, size } = measured;
        const record = getCandidates(file).find(
          (media) => !differences.changed.has(media.id) && isMatch(media, measured),
        );
        if (record && differences.unrecordedFiles.delete(file)) {
          differences.changed.set(record.id, linkToFile({ ...record, sizeBytes: size }, file));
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
  const unmatched = await matchUnchangedFiles(records, await gallery.list(), differences);
  if (differences.unrecordedFiles.size > 0 && unmatched.length > 0)
    await matchChangedFiles(records, unmatched, differences);

  const now = clock.now();
  for (const media of unmatched) {
    const { id, missingSince } = media;
    if (differences.changed.has(id)) continue;
    if (missingSince === undefined) differences.changed.set(id, { ...media, missingSince: now });
    else if (now - missingSince > HIDDEN_FOR_MS) differences.expired.push(media);
  }
  return differences;
}
