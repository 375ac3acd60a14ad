import { expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';
import { statusFolderOf } from '../support/phone';
import { phone, pressControl, renderApp } from './app';

const waitForAnnouncement = (text: string) =>
  waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining(text),
    ),
  );

it('lists a new status after a pull to refresh', async () => {
  phone.addStatus({ name: 'first.jpg' });
  await renderApp();
  await screen.findByRole('button', { name: /^first\.jpg/ });

  phone.addStatus({ name: 'second.jpg' });
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByRole('button', { name: /^second\.jpg/ })).toBeOnTheScreen();
});

it('counts a status that two accounts share once when it announces a refresh', async () => {
  const folderPaths = [statusFolderOf('standard'), statusFolderOf('standard', '1001')];
  for (const folder of folderPaths) phone.addStatus({ name: 'shared.jpg', bytes: 'same', folder });
  await renderApp({
    allAccounts: true,
    folders: folderPaths.map((path) => ({
      uri: phone.grant(path),
      edition: 'standard',
      label: null,
    })),
  });

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitForAnnouncement('1 status');
});

it('announces the result of a save to TalkBack', async () => {
  phone.addStatus();
  await renderApp();
  await pressControl('button', /^Save all new/);
  await waitForAnnouncement('Pictures/Amberkeep');
});

it('announces a sheet to TalkBack', async () => {
  await renderApp();
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Language');
  await waitForAnnouncement('Language');
});
