import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { SECOND_MS } from '@/constants/limits';
import { useApp } from '@/hooks/app';
import type { MediaFile } from '@/models/media';

const TIME_UPDATE_INTERVAL_SECONDS = 0.1;
const INITIAL_STATE = { ready: false, playing: false, ended: false, failed: false, durationMs: 0 };

export type Playback = ReturnType<typeof usePlayback>;

function updatePlayer(
  player: VideoPlayer,
  change: Partial<Pick<VideoPlayer, 'muted' | 'currentTime'>>,
) {
  Object.assign(player, change);
}

/** 0 for a recording that was never finalised, which has no known duration. */
const getDurationMs = ({ duration }: VideoPlayer) =>
  Number.isFinite(duration) ? Math.max(0, duration) * SECOND_MS : 0;

/** The viewer's one player. It plays `file` if that is a video, and pauses in the background. */
export function usePlayback(file: MediaFile) {
  const { display, shell } = useApp().ports;
  const source = file.kind === 'video' ? display.videoSource(file.uri) : null;
  const player = useVideoPlayer(source, (newPlayer) => {
    if (source) newPlayer.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
  });
  const resumeAfterScrub = useRef(false);
  const [muted, setMuted] = useState(false);
  const [state, setState] = useState({ ...INITIAL_STATE, source });
  if (state.source !== source) setState({ ...INITIAL_STATE, source });
  const updateState = (change: Partial<typeof INITIAL_STATE>) =>
    setState((previous) => ({ ...previous, ...change }));

  useEventListener(player, 'playingChange', ({ isPlaying }) => updateState({ playing: isPlaying }));
  useEventListener(player, 'playToEnd', () => updateState({ ended: true }));

  const handleStatus = useEffectEvent((status: VideoPlayerStatus) => {
    if (status === 'error') updateState({ failed: true, playing: false });
    if (status === 'readyToPlay') updateState({ ready: true, durationMs: getDurationMs(player) });
  });
  useEffect(() => {
    const subscription = player.addListener('statusChange', ({ status }) => handleStatus(status));
    // The player starts loading in its constructor, so the status may have changed already.
    // eslint-disable-next-line react-hooks/set-state-in-effect
    handleStatus(player.status);
    return () => subscription.remove();
  }, [player]);

  useEffect(() => updatePlayer(player, { muted }), [player, muted]);
  useEffect(() => {
    if (!state.ready) return;
    if (shell.isForeground()) player.play();
    return shell.subscribeToForeground((isForeground) => {
      if (!isForeground) player.pause();
    });
  }, [player, state.ready, shell]);

  function seekTo(positionMs: number) {
    updatePlayer(player, { currentTime: positionMs / SECOND_MS });
    updateState({ ended: positionMs > 0 && positionMs >= state.durationMs });
  }

  function togglePlaying() {
    if (state.playing) return player.pause();
    if (state.ended) seekTo(0);
    player.play();
  }

  // Unpaused, ExoPlayer would rebuffer and restart the audio after every seek of a drag.
  function startScrubbing() {
    resumeAfterScrub.current = state.playing;
    player.pause();
  }

  function stopScrubbing() {
    if (resumeAfterScrub.current && shell.isForeground()) player.play();
  }

  return {
    ...state,
    player,
    muted,
    seekTo,
    startScrubbing,
    stopScrubbing,
    togglePlaying,
    toggleMuted: () => setMuted(!muted),
  };
}
