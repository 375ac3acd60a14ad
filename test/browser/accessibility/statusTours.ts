import { STANDARD_FOLDER, statusFolderOf } from '../../support/phone';
import { addStatuses } from '../statusGrid';
import type { Tour } from './tourContext';

const WORK_FOLDER = statusFolderOf('standard', '1002');
const PHOTO_NAMES = Array.from({ length: 12 }, (_, index) => `photo${index}.jpg`);

export const tourOnboarding: Tour = async (context) => {
  const { app, page, phone, language, getButton, getText, pressButton, inspect } = context;
  phone.addFile('DCIM');
  await app.storeSettings({ language });
  await app.open();
  await inspect('Onboarding', getButton('onboarding.skip'));

  await pressButton('accounts.chooseFolder');
  await app.pickFolder('DCIM');
  await inspect('wrong folder dialog', getButton('common.retry'));
  await pressButton('common.retry');
  await page.getByRole('dialog', { name: 'Folder picker' }).getByText('Cancel').click();
  await inspect('Onboarding after a cancelled picker', getText('onboarding.cancelled'));

  await pressButton('accounts.findFolder');
  await inspect('Help', getText('help.hidden.title'));
  await pressButton('common.back');
  await pressButton('onboarding.skip');
  await inspect('Consent', getButton('common.continue'));
  await pressButton('privacy.title');
  await inspect('Privacy', getText('privacy.intro'));
  await pressButton('common.back');
  await pressButton('common.continue');
  await inspect('Statuses without a folder', getButton('statuses.refresh'));
};

export const tourStatuses: Tour = async (context) => {
  const { app, phone, getButton, getText, pressButton, openTab, startApp, inspect } = context;
  await startApp();
  await inspect('empty Statuses', getText('statuses.empty.all'));

  addStatuses(phone, [...PHOTO_NAMES, 'video.mp4']);
  await pressButton('statuses.refresh');
  await inspect('Statuses', app.tiles.first());
  await pressButton('media.select');
  await app.tiles.first().click();
  await inspect('Statuses selection', getButton('common.save'));
  await pressButton('media.repost');
  await inspect('repost sheet', getButton('common.close'));
  await pressButton('common.close');
  await pressButton('common.save');
  await inspect('Statuses with a toast', getButton('media.select'));

  await app.tiles.first().click();
  await inspect('photo Preview', getButton('common.info'));
  await pressButton('common.info');
  await inspect('info sheet', getButton('common.close'));
  await pressButton('common.close');
  await app.back();
  await openTab('statuses.kind.video');
  await app.tiles.first().click();
  await inspect('video Preview', getButton('common.info'));
};

export const tourAccounts: Tour = async (context) => {
  const { app, page, phone, getControl, getButton, getText, pressButton, startApp, inspect } =
    context;
  addStatuses(phone, PHOTO_NAMES);
  const folders = [
    { uri: phone.grant(STANDARD_FOLDER), edition: 'standard', label: null },
    { uri: phone.grant(WORK_FOLDER), edition: 'standard', label: 'Work' },
  ];
  phone.controls.setFreeBytes(1000);
  await startApp({ folders, allAccounts: true, autosave: true });
  await inspect('Statuses with autosave out of space', getText('statuses.autosave.stopped'));

  await app.restart(async () => {
    phone.controls.setFreeBytes(null);
    phone.controls.revoke(WORK_FOLDER);
    await app.storeSettings({ autosave: false });
  });
  await inspect('Statuses with a lost grant', page.getByRole('alert'));
  await pressButton('accounts.all');
  await inspect('account switcher', getButton('common.close'));
  await pressButton('accounts.manage');
  await inspect('Accounts', getText('accounts.intro'));

  await getControl('button', 'Work').click();
  await inspect('account menu', getButton('common.close'));
  await pressButton('common.rename');
  await page.getByRole('textbox').fill('x'.repeat(31));
  await inspect('account name dialog with an error', page.getByRole('alert'));
  await pressButton('common.cancel');
  await getControl('button', 'Work').click();
  await pressButton('accounts.forgetThis');
  await inspect('forget account dialog', getButton('accounts.forget'));

  await app.restart(() => phone.controls.revoke(STANDARD_FOLDER));
  await inspect('Statuses with every grant lost', page.getByRole('alert').first());
};

export const tourSettings: Tour = async (context) => {
  const { app, getButton, getText, pressButton, openTab, startApp, inspect } = context;
  await startApp({ autosave: true, backgroundAutosave: true, backgroundRanAt: Date.now() });
  await openTab('tabs.Settings');
  await inspect('Settings', getText('settings.autosave'));
  await pressButton('settings.language');
  await inspect('language sheet', getButton('common.close'));
  await pressButton('common.close');
  await pressButton('storage.autoDelete');
  await inspect('auto-delete sheet', getButton('common.close'));
  await pressButton('common.close');

  app.ads.answerWith('banner');
  await openTab('tabs.Statuses');
  await app.crashRender();
  await inspect('Trouble', getText('trouble.crash'));
};
