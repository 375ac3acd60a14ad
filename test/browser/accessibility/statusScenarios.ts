import { STANDARD_FOLDER, statusFolderOf } from '../../support/phone';
import { addStatuses } from '../statusGrid';
import type { Scenario } from './scenarioContext';

const WORK_DIRECTORY = statusFolderOf('standard', '1002');
const PHOTO_NAMES = Array.from({ length: 12 }, (_, index) => `photo${index}.jpg`);

export const runOnboardingScenario: Scenario = async (context) => {
  const { app, page, phone, language, getButton, getText, pressButton, inspectState } = context;
  phone.addFile('DCIM');
  await app.storeSettings({ language });
  await app.open();
  await inspectState('Onboarding', getButton('onboarding.skip'));

  await pressButton('accounts.chooseFolder');
  await app.pickFolder('DCIM');
  await inspectState('wrong directory dialog', getButton('common.retry'));
  await pressButton('common.retry');
  await page.getByRole('dialog', { name: 'Folder picker' }).getByText('Cancel').click();
  await inspectState('Onboarding after a cancelled picker', getText('onboarding.cancelled'));

  await pressButton('accounts.findFolder');
  await inspectState('Help', getText('help.hidden.title'));
  await pressButton('common.back');
  await pressButton('onboarding.skip');
  await inspectState('Consent', getButton('common.continue'));
  await pressButton('privacy.title');
  await inspectState('Privacy', getText('privacy.intro'));
  await pressButton('common.back');
  await pressButton('common.continue');
  await inspectState('Statuses without a directory', getButton('statuses.refresh'));
};

export const runStatusesScenario: Scenario = async (context) => {
  const { app, phone, getButton, getText, pressButton, openTab, startApp, inspectState } = context;
  await startApp();
  await inspectState('empty Statuses', getText('statuses.empty.all'));

  addStatuses(phone, [...PHOTO_NAMES, 'video.mp4']);
  await pressButton('statuses.refresh');
  await inspectState('Statuses', app.tiles.first());
  await pressButton('media.select');
  await app.tiles.first().click();
  await inspectState('Statuses selection', getButton('common.save'));
  await pressButton('media.repost');
  await inspectState('repost sheet', getButton('common.close'));
  await pressButton('common.close');
  await pressButton('common.save');
  await inspectState('Statuses with a toast', getButton('media.select'));

  await app.tiles.first().click();
  await inspectState('photo Preview', getButton('common.info'));
  await pressButton('common.info');
  await inspectState('info sheet', getButton('common.close'));
  await pressButton('common.close');
  await app.back();
  await openTab('statuses.kind.video');
  await app.tiles.first().click();
  await inspectState('video Preview', getButton('common.info'));
};

export const runAccountsScenario: Scenario = async (context) => {
  const { app, page, phone, getControl, getButton, getText, pressButton, startApp, inspectState } =
    context;
  addStatuses(phone, PHOTO_NAMES);
  const folders = [
    { uri: phone.grant(STANDARD_FOLDER), edition: 'standard', label: null },
    { uri: phone.grant(WORK_DIRECTORY), edition: 'standard', label: 'Work' },
  ];
  phone.controls.setFreeBytes(1000);
  await startApp({ folders, allAccounts: true, autosave: true });
  await inspectState('Statuses with autosave out of space', getText('statuses.autosave.stopped'));

  await app.restart(async () => {
    phone.controls.setFreeBytes(null);
    phone.controls.revoke(WORK_DIRECTORY);
    await app.storeSettings({ autosave: false });
  });
  await inspectState('Statuses with a lost grant', page.getByRole('alert'));
  await pressButton('accounts.all');
  await inspectState('account switcher', getButton('common.close'));
  await pressButton('accounts.manage');
  await inspectState('Accounts', getText('accounts.intro'));

  await getControl('button', 'Work').click();
  await inspectState('account menu', getButton('common.close'));
  await pressButton('common.rename');
  await page.getByRole('textbox').fill('x'.repeat(31));
  await inspectState('account name dialog with an error', page.getByRole('alert'));
  await pressButton('common.cancel');
  await getControl('button', 'Work').click();
  await pressButton('accounts.forgetThis');
  await inspectState('forget account dialog', getButton('accounts.forget'));

  await app.restart(() => phone.controls.revoke(STANDARD_FOLDER));
  await inspectState('Statuses with every grant lost', page.getByRole('alert').first());
};

export const runSettingsScenario: Scenario = async (context) => {
  const { app, getButton, getText, pressButton, openTab, startApp, inspectState } = context;
  await startApp({ autosave: true, backgroundAutosave: true, backgroundRanAt: Date.now() });
  await openTab('tabs.Settings');
  await inspectState('Settings', getText('settings.autosave'));
  await pressButton('settings.language');
  await inspectState('language sheet', getButton('common.close'));
  await pressButton('common.close');
  await pressButton('storage.autoDelete');
  await inspectState('auto-delete sheet', getButton('common.close'));
  await pressButton('common.close');

  app.ads.answerWith('banner');
  await openTab('tabs.Statuses');
  await app.crashRender();
  await inspectState('Trouble', getText('trouble.crash'));
};
