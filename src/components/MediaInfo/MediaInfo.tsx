import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { MediaName } from '@/components/MediaName';
import { Thumbnail } from '@/components/Thumbnail';
import { GALLERY_FOLDERS } from '@/constants/sources';
import { useFormats } from '@/hooks/language';
import { usePixelSize, useSourceName } from '@/hooks/media';
import { useDialogs } from '@/hooks/overlay';
import type { MediaFile, Source } from '@/models/media';
import { fileOf, type SavedMedia } from '@/models/savedMedia';
import { useStyleSheet } from './styles';

export interface MediaDetails {
  file: MediaFile;
  durationMs?: number;
  /** Only a saved file has one. */
  source?: Source;
}

export function getSavedDetails(media: SavedMedia): MediaDetails {
  const { durationMs, source, fileModifiedAt, createdAt } = media;
  return {
    file: { ...fileOf(media), modifiedAt: fileModifiedAt ?? createdAt },
    durationMs,
    source,
  };
}

function DetailRow({ name, value }: { name: string; value: string }) {
  const styles = useStyleSheet();
  return (
    <View accessible role="listitem" style={styles.row}>
      <Label variant="small" tone="inkSoft">
        {name}
      </Label>
      <Label variant="smallStrong">{value}</Label>
    </View>
  );
}

function MediaInfo({ file, durationMs, source }: MediaDetails) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const formats = useFormats();
  const getSourceName = useSourceName();
  const pixels = usePixelSize(file, !source);
  const dimensions =
    typeof pixels === 'object'
      ? formats.formatDimensions(pixels.width, pixels.height)
      : t(pixels === 'loading' ? 'common.loading' : 'media.info.unknown');

  return (
    <View style={styles.info}>
      <View style={styles.subject}>
        <View style={styles.picture}>
          <Thumbnail file={file} transient={!source} />
        </View>
        <View style={styles.name}>
          <MediaName selectable numberOfLines={0}>
            {file.name}
          </MediaName>
          <Label variant="small" tone="inkSoft">
            {t(`media.kind.${file.kind}`)}
          </Label>
        </View>
      </View>
      <View role="list">
        <DetailRow name={t('media.info.size')} value={formats.bytes(file.size)} />
        <DetailRow name={t('media.info.dimensions')} value={dimensions} />
        {durationMs ? (
          <DetailRow name={t('media.info.duration')} value={formats.duration(durationMs)} />
        ) : null}
        <DetailRow name={t('media.info.modified')} value={formats.dateTime(file.modifiedAt)} />
        {source && <DetailRow name={t('media.info.source')} value={getSourceName(source)} />}
        {source && <DetailRow name={t('media.info.folder')} value={GALLERY_FOLDERS[file.kind]} />}
      </View>
    </View>
  );
}

export function useInfoSheet(): (details: MediaDetails) => void {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  return (details) =>
    void dialogs.sheet({ title: t('common.info'), content: () => <MediaInfo {...details} /> });
}
