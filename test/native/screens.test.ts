import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { mediaBytes } from '../support/mediaBytes';
import {
  findNativeFaults,
  phone,
  pressControl,
  renderApp,
  renderFreshInstall,
  server,
} from './app';

const findHeading = (name: string) => screen.findByRole('heading', { name });

async function openSavedPhoto() {
  phone.addToGallery({ name: 'trip.jpg' });
  await renderApp();
  await pressControl('tab', 'Library');
  await pressControl('button', /^trip\.jpg/);
  await findHeading('trip.jpg');
}

it('renders Onboarding on the first start', async () => {
  renderFreshInstall();
  await screen.findByRole('button', { name: 'Choose folder' });
  expect(findNativeFaults()).toEqual([]);
});

it('renders the Statuses grid', async () => {
  phone.addStatus();
  await renderApp();
  await screen.findByTestId('media-tile');
  expect(findNativeFaults()).toEqual([]);
});

it('renders a selection with its action bar', async () => {
  phone.addToGallery();
  await renderApp();
  await pressControl('tab', 'Library');
  fireEvent(await screen.findByTestId('media-tile'), 'longPress');
  await findHeading('1 selected');
  expect(findNativeFaults()).toEqual([]);
});

it('renders a status video in the viewer', async () => {
  phone.addStatus({ name: 'clip.mp4' });
  await renderApp();
  await pressControl('tab', /^Videos/);
  await pressControl('button', /^clip\.mp4/);
  await screen.findByRole('button', { name: 'Pause' });
  expect(findNativeFaults()).toEqual([]);
});

it('renders a sheet over a saved photo', async () => {
  await openSavedPhoto();
  await pressControl('button', 'Info');
  await findHeading('Info');
  expect(findNativeFaults()).toEqual([]);
});

it('renders a dialog over a saved photo', async () => {
  await openSavedPhoto();
  await pressControl('button', 'Rename');
  await findHeading('Rename file');
  expect(findNativeFaults()).toEqual([]);
});

it('renders the Statuses grid in Arabic', async () => {
  phone.addStatus();
  await renderApp({ language: 'ar' });
  await screen.findByTestId('media-tile');
  expect(findNativeFaults()).toEqual([]);
});

it('renders a running download of unknown size', async () => {
  const body = mediaBytes('mp4', 4096);
  const { url } = server.serve('/clip.mp4', { body, noLength: true, holdAt: 2048 });
  await renderApp();
  phone.controls.shareText(url);
  await pressControl('button', 'Check');
  await pressControl('button', 'Download');
  await screen.findByRole('progressbar', { name: 'clip.mp4' });
  expect(findNativeFaults()).toEqual([]);

  await pressControl('button', /^Cancel/);
});

it.each([
  ['Downloads', 'Link', 'Queue'],
  ['Storage & History', 'Settings', 'Storage & History'],
  ['Accounts', 'Settings', 'Accounts'],
  ['Your choices', 'Settings', 'Review consent'],
  ['Privacy', 'Settings', 'Privacy'],
  ['Help', 'Settings', 'Help'],
])('renders "%s" over the %s tab', async (heading, tabName, buttonName) => {
  await renderApp();
  await pressControl('tab', tabName);
  await pressControl('button', buttonName);
  await findHeading(heading);
  expect(findNativeFaults()).toEqual([]);
});
