import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { useInfoSheet } from '@/components/MediaInfo';
import { useFadingControls, usePlayback } from '@/hooks/media';
import { Fading } from './Fading';
import { Pager } from './Pager';
import { styles } from './styles';
import type { LightboxProps } from './types';
import { VideoControls } from './VideoControls';

interface StageProps<T> extends LightboxProps<T> {
  item: T;
  index: number;
  turns: number;
  turn(by: number): void;
}

export function Stage<T>(props: StageProps<T>) {
  const { items, item, index, turns, turn, keyOf, fileOf } = props;
  const { t } = useTranslation();
  const showInfo = useInfoSheet();
  const file = fileOf(item);
  const playback = usePlayback(file);
  const isVideo = file.kind === 'video';
  const controls = useFadingControls(isVideo && !playback.playing);

  const pages = [-1, 0, 1].flatMap((side) => {
    const shown = items[index + side];
    return shown === undefined ? [] : [{ side, key: keyOf(shown), file: fileOf(shown) }];
  });

  return (
    <>
      <Fading controls={controls} style={[styles.bar, styles.topBar]}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.titleRow}>
          <IconButton icon="arrow-back" label={t('common.back')} onPress={props.onClose} />
          <View accessible aria-live="polite" style={styles.title}>
            <Label role="heading" variant="smallStrong" numberOfLines={1} ellipsizeMode="middle">
              {file.name}
            </Label>
            {items.length > 1 && (
              <Label variant="caption">
                {t('media.position', { place: index + 1, total: items.length })}
              </Label>
            )}
          </View>
          {props.renderTools?.(item)}
          <IconButton
            icon="information-circle-outline"
            label={t('common.info')}
            onPress={() =>
              showInfo({ file, durationMs: playback.durationMs, source: props.sourceOf?.(item) })
            }
          />
        </SafeAreaView>
      </Fading>

      <Pager
        pages={pages}
        turns={turns}
        playback={playback}
        transient={props.transient}
        onTurn={turn}
        onTap={controls.toggle}
      />

      {index > 0 && (
        <Fading controls={controls} style={[styles.step, styles.previous]}>
          <IconButton icon="chevron-back" label={t('media.previous')} onPress={() => turn(-1)} />
        </Fading>
      )}
      {index < items.length - 1 && (
        <Fading controls={controls} style={[styles.step, styles.next]}>
          <IconButton icon="chevron-forward" label={t('media.next')} onPress={() => turn(1)} />
        </Fading>
      )}

      <Fading controls={controls} style={[styles.bar, styles.bottomBar]}>
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.column}>
          {isVideo && !playback.failed && <VideoControls key={file.uri} playback={playback} />}
          <View role="toolbar" aria-label={t('media.actions')} style={styles.actions}>
            {props.renderActions(item)}
          </View>
        </SafeAreaView>
      </Fading>
    </>
  );
}
