import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { VideoView } from 'expo-video';
import { Keyboard, RefreshControl } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { FadingView } from '@/components/Lightbox/FadingView';
import { phone, pressControl, renderApp } from './app';

const CONTROLS_TIMEOUT_MS = 3000;

const findTile = (name: string) => screen.findByRole('button', { name: new RegExp(`^${name}`) });
const getCachePolicy = () => screen.UNSAFE_getByType(Image).props.cachePolicy;
const getScrubber = () => screen.getByLabelText('Position in the video');

async function openLibraryWithFile(name: string) {
  phone.addToGallery({ name });
  await renderApp();
  await pressControl('tab', 'Library');
  return findTile(name);
}

async function openVideo() {
  await openLibraryWithFile('clip.mp4');
  await pressControl('button', /^clip\.mp4/);
  await screen.findByRole('button', { name: 'Pause' });
}

describe('the search keyboard', () => {
  it.each(['press', 'longPress'])('is dismissed by a %s on a tile', async (eventName) => {
    const tile = await openLibraryWithFile('photo.jpg');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    fireEvent(tile, eventName);
    await waitFor(() => expect(dismissKeyboard).toHaveBeenCalled());
  });
});

describe('the image cache', () => {
  it.each([
    ['cached.jpg', 'memory'],
    ['cached.mp4', 'memory-disk'],
  ])('stores the saved file %s in %s', async (name, expectedPolicy) => {
    await openLibraryWithFile(name);
    expect(getCachePolicy()).toBe(expectedPolicy);
  });

  it('stores a status video in memory only', async () => {
    phone.addStatus({ name: 'status.mp4' });
    await renderApp();
    await pressControl('tab', /^Videos/);
    await findTile('status.mp4');
    expect(getCachePolicy()).toBe('memory');
  });

  it('is cleared on disk when a video is deleted', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
    await openVideo();
    await pressControl('button', 'Delete');
    await screen.findByText('Delete this file?');
    await pressControl('button', 'Delete');
    await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
  });

  it('is bypassed for a photo that was edited in the Gallery', async () => {
    await openLibraryWithFile('edited.jpg');
    const initialImage = screen.UNSAFE_getByType(Image).instance;

    phone.controls.setForeground(false);
    phone.addToGallery({ name: 'edited.jpg', bytes: 'new content', ageMs: 0 });
    phone.controls.setForeground(true);

    await waitFor(() => expect(getCachePolicy()).toBe('none'));
    expect(screen.UNSAFE_getByType(Image).instance === initialImage).toBe(false);
  });
});

describe('the scrubber', () => {
  it('has a name that the native slider reads', async () => {
    await openVideo();
    expect(getScrubber().props.accessibilityLabel).toBe('Position in the video');
  });

  it('follows timeUpdate events', async () => {
    await openVideo();
    const { player } = screen.UNSAFE_getByType(VideoView).props;
    await act(async () => player.emit('timeUpdate', { currentTime: 4 }));
    expect(getScrubber().props.value).toBe(0.4);
  });

  it('pauses playback for the duration of a drag', async () => {
    await openVideo();
    fireEvent(getScrubber(), 'slidingStart', 0);
    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
    fireEvent(getScrubber(), 'slidingComplete', 0.5);
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});

it.each([
  { screenReaderEnabled: false, expectedVisible: false },
  { screenReaderEnabled: true, expectedVisible: true },
])(
  'the idle timeout leaves controls.visible $expectedVisible if screenReaderEnabled is $screenReaderEnabled',
  async ({ screenReaderEnabled, expectedVisible }) => {
    const scheduleTimer = jest.spyOn(phone.ports.clock, 'after');
    phone.controls.setScreenReaderEnabled(screenReaderEnabled);
    await openVideo();

    const [, onTimeout] = scheduleTimer.mock.calls.findLast(([ms]) => ms === CONTROLS_TIMEOUT_MS);
    await act(async () => onTimeout());

    const { controls } = screen.UNSAFE_getAllByType(FadingView)[0].props;
    expect(controls.visible).toBe(expectedVisible);
  },
);

it('disables pull to refresh when a second pointer touches the grid', async () => {
  phone.addStatus({ name: 'status.jpg' });
  await renderApp();
  await findTile('status.jpg');

  const { handlers } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
  await act(async () => handlers.onTouchesDown({ numberOfTouches: 2 }));

  expect(screen.UNSAFE_getByType(RefreshControl).props.enabled).toBe(false);
});
