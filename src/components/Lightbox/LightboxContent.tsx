import { useEventListener } from 'expo';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { useInfoSheet } from '@/components/MediaInfo';
import { MediaName } from '@/components/MediaName';
import { useFadingControls, usePlayback } from '@/hooks/media';
import { FadingView } from './FadingView';
import { Pager } from './Pager';
import { styles } from './styles';
import type { LightboxProps } from './types';
import { VideoControls } from './VideoControls';

interface LightboxContentProps<T> extends LightboxProps<T> {
  item: T;
  index: number;
  pageOffset: number;
  moveCursor(step: number): void;
}

export function LightboxContent<T>(props: LightboxContentProps<T>) {
  const { items, item, index, pageOffset, moveCursor, getKey, getFile, getDetails, onClose } =
    props;
  const { t } = useTranslation();
  const showInfo = useInfoSheet();
  const file = getFile(item);
  const playback = usePlayback(file);
  const isVideo = file.kind === 'video';
  const controls = useFadingControls(isVideo && !playback.playing);
  const positionText = t('media.position', { position: index + 1, total: items.length });

  useEventListener(playback.player, 'playingChange', ({ isPlaying }) => {
    if (!isPlaying) controls.show();
  });

  const pages = [-1, 0, 1].flatMap((step) => {
    const pageItem = items[index + step];
    if (pageItem === undefined) return [];
    const pageFile = getFile(pageItem);
    // The size is part of the key, so that a file that changes on disk is loaded again.
    return [{ step, key: `${pageFile.size}:${getKey(pageItem)}`, file: pageFile }];
  });

  return (
    <>
      <FadingView controls={controls} style={[styles.bar, styles.topBar]}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.titleRow}>
          <IconButton icon="arrow-back" label={t('common.back')} onPress={onClose} />
          <View
            accessible
            role="group"
            aria-live="polite"
            aria-label={`${positionText}, ${file.name}`}
            style={styles.title}
          >
            <MediaName role="heading">{file.name}</MediaName>
            {items.length > 1 && <Label variant="caption">{positionText}</Label>}
          </View>
          {props.renderTools?.(item)}
          <IconButton
            icon="information-circle-outline"
            label={t('common.info')}
            onPress={() =>
              showInfo(getDetails?.(item) ?? { file, durationMs: playback.durationMs })
            }
          />
        </SafeAreaView>
      </FadingView>

      <Pager
        pages={pages}
        pageOffset={pageOffset}
        playback={playback}
        transient={props.transient}
        onPageChange={moveCursor}
        onTap={controls.toggle}
        onDismiss={onClose}
      >
        {index > 0 && (
          <FadingView controls={controls} style={[styles.step, styles.previous]}>
            <IconButton
              icon="chevron-back"
              label={t('media.previous')}
              onPress={() => moveCursor(-1)}
            />
          </FadingView>
        )}
        {index < items.length - 1 && (
          <FadingView controls={controls} style={[styles.step, styles.next]}>
            <IconButton
              icon="chevron-forward"
              label={t('media.next')}
              onPress={() => moveCursor(1)}
            />
          </FadingView>
        )}
      </Pager>

      <FadingView controls={controls} style={[styles.bar, styles.bottomBar]}>
        <SafeAreaView edges={['bottom', 'left', 'right']} style={styles.column}>
          {isVideo && !playback.failed && (
            <VideoControls key={file.uri} playback={playback} visible={controls.visible} />
          )}
          <View role="toolbar" aria-label={t('media.actions')} style={styles.actions}>
            {props.renderActions(item)}
          </View>
        </SafeAreaView>
      </FadingView>
    </>
  );
}
