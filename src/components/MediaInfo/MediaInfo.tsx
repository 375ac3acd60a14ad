import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '@/components/Label';
import { Thumbnail } from '@/components/Thumbnail';
import { GALLERY_FOLDERS } from '@/constants/sources';
import { useFormats } from '@/hooks/language';
import { usePixelSize, useSourceName } from '@/hooks/media';
import { useDialogs } from '@/hooks/overlay';
import type { MediaFile, Source } from '@/models/media';
import { useStyleSheet } from './styles';

export interface InfoFacts {
  file: MediaFile;
  durationMs?: number;
  /** Only a saved file has one. */
  source?: Source;
}

function Fact({ name, value }: { name: string; value: string }) {
  const styles = useStyleSheet();
  return (
    <View accessible role="listitem" style={styles.fact}>
      <Label variant="small" tone="inkSoft">
        {name}
      </Label>
      <Label variant="smallStrong">{value}</Label>
    </View>
  );
}

function MediaInfo({ file, durationMs, source }: InfoFacts) {
  const { t } = useTranslation();
  const styles = useStyleSheet();
  const formats = useFormats();
  const sourceName = useSourceName();
  const pixels = usePixelSize(file.uri, !source);
  const dimensions =
    typeof pixels === 'object'
      ? t('media.info.pixels', { width: `${pixels.width}`, height: `${pixels.height}` })
      : t(pixels === 'loading' ? 'common.loading' : 'media.info.unknown');

  return (
    <View style={styles.info}>
      <View style={styles.subject}>
        <View style={styles.picture}>
          <Thumbnail file={file} transient={!source} />
        </View>
        <View style={styles.name}>
          <Label selectable variant="smallStrong">
            {file.name}
          </Label>
          <Label variant="small" tone="inkSoft">
            {t(`media.kind.${file.kind}`)}
          </Label>
        </View>
      </View>
      <View role="list">
        <Fact name={t('media.info.size')} value={formats.bytes(file.size)} />
        <Fact name={t('media.info.dimensions')} value={dimensions} />
        {durationMs ? (
          <Fact name={t('media.info.duration')} value={formats.duration(durationMs)} />
        ) : null}
        <Fact name={t('media.info.modified')} value={formats.dateTime(file.modifiedAt)} />
        {source && <Fact name={t('media.info.source')} value={sourceName(source)} />}
        {source && <Fact name={t('media.info.folder')} value={GALLERY_FOLDERS[file.kind]} />}
      </View>
    </View>
  );
}

export function useInfoSheet(): (facts: InfoFacts) => void {
  const { t } = useTranslation();
  const dialogs = useDialogs();
  return (facts) =>
    void dialogs.sheet({ title: t('common.info'), content: () => <MediaInfo {...facts} /> });
}
