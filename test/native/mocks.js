/* global jest */

// Hermes lacks this constructor, so the app must install its polyfill.
delete Intl.PluralRules;

// Replaces only the native module of each library, with its official mock where one exists.

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's own jestSetup replaces the list with an export that does not exist.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 120 }),
}));

// The test renderer gives views no native tag, and the sheet warns without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// expo-video ships no mock. This player is ready at once, with a duration of 10 seconds.
jest.mock('expo-video', () => {
  const { EventEmitter } = require('expo');
  const { useState } = require('react');

  function createPlayer() {
    const player = new EventEmitter();
    return Object.assign(player, {
      status: 'readyToPlay',
      duration: 10,
      currentTime: 0,
      play: () => player.emit('playingChange', { isPlaying: true }),
      pause: () => player.emit('playingChange', { isPlaying: false }),
    });
  }
  return { VideoView: 'VideoView', useVideoPlayer: () => useState(createPlayer)[0] };
});

// The preset's ImageLoader mock takes a callback, but React Native 0.86 expects a promise from it.
require('react-native').Image.getSize = (_uri, onSuccess) => onSuccess(1080, 1920);
