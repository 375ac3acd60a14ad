import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useState } from 'react';
import { SECOND_MS } from '@/constants/limits';
import { useApp } from '@/hooks/app';
import type { MediaFile } from '@/models/media';

const POSITION_POLL_MS = 200;
const AT_START = { ready: false, playing: true, ended: false, failed: false, durationMs: 0 };

export type Playback = ReturnType<typeof usePlayback>;

function adjust(player: VideoPlayer, change: Partial<Pick<VideoPlayer, 'muted' | 'currentTime'>>) {
  Object.assign(player, change);
}

/** 0 for a recording that was never finalised, which has no known length. */
const durationOf = ({ duration }: VideoPlayer) =>
  Number.isFinite(duration) ? Math.max(0, duration) * SECOND_MS : 0;

/** The viewer's one player. It plays `file` if that is a video, and pauses in the background. */
export function usePlayback(file: MediaFile) {
  const { display, shell } = useApp().ports;
  const source = file.kind === 'video' ? display.videoSource(file.uri) : null;
  const player = useVideoPlayer(source);
  const [muted, setMuted] = useState(false);
  const [state, setState] = useState({ ...AT_START, source });
  if (state.source !== source) setState({ ...AT_START, source });
  const note = (change: Partial<typeof AT_START>) => setState((last) => ({ ...last, ...change }));

  useEventListener(player, 'playingChange', ({ isPlaying }) => note({ playing: isPlaying }));
  useEventListener(player, 'playToEnd', () => note({ ended: true }));

  const noteStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === 'error') note({ failed: true, playing: false });
    if (status === 'readyToPlay') note({ ready: true, durationMs: durationOf(player) });
  });
  useEffect(() => {
    const changes = player.addListener('statusChange', ({ status }) => noteStatus(status));
    // The player begins loading when it is made, so it may have finished already.
    // eslint-disable-next-line react-hooks/set-state-in-effect
    noteStatus(player.status);
    return () => changes.remove();
  }, [player]);

  useEffect(() => adjust(player, { muted }), [player, muted]);
  useEffect(() => {
    if (!state.ready) return;
    player.play();
    const pauseIfAway = () => shell.isForeground() || player.pause();
    pauseIfAway();
    return shell.subscribeToForeground(pauseIfAway);
  }, [player, state.ready, shell]);

  function seek(positionMs: number) {
    adjust(player, { currentTime: positionMs / SECOND_MS });
    note({ ended: false });
  }

  function togglePlaying() {
    if (state.playing) return player.pause();
    if (state.ended) seek(0);
    player.play();
  }

  return { ...state, player, muted, seek, togglePlaying, toggleMuted: () => setMuted(!muted) };
}

/** Kept apart, so that only the scrubber is redrawn as the video runs. */
export function usePlaybackPosition(player: VideoPlayer): number {
  const [positionMs, setPositionMs] = useState(0);
  useEffect(() => {
    const timer = setInterval(
      () => setPositionMs(player.currentTime * SECOND_MS),
      POSITION_POLL_MS,
    );
    return () => clearInterval(timer);
  }, [player]);
  return positionMs;
}
