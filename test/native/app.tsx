import { afterAll, afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import { act, fireEvent, render, screen, configure } from '@testing-library/react-native';
import type { ReactTestRendererJSON as HostView } from 'react-test-renderer';
import { App } from '@/App';
import type { Settings } from '@/models/settings';
import { createServiceContainer } from '@/services';
import { createSettingsService } from '@/services/settings';
import { startSampleServer, type SampleServer } from '../../dev/sampleServer';
import { createTestPhone, type TestPhone } from '../support/phone';
import { computeLayout, findExpandedAncestors, getChildViews, loadLayoutEngine } from './layout';

export let phone: TestPhone;
export let server: SampleServer;

const consoleError = jest.spyOn(console, 'error');
const consoleWarn = jest.spyOn(console, 'warn');

configure({ asyncUtilTimeout: 30_000 });

beforeAll(async () => {
  await loadLayoutEngine();
  server = await startSampleServer();
});

afterAll(() => server.close());

beforeEach(() => {
  // The services update their stores after real file I/O, which act() cannot wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  phone = createTestPhone({ extraCa: [server.ca] });
});

afterEach(() => {
  phone.dispose();
  expect(consoleError).not.toHaveBeenCalled();
  expect(consoleWarn).not.toHaveBeenCalled();
});

export function renderFreshInstall() {
  render(<App services={createServiceContainer(phone.ports)} />);
}

/** Renders the app after onboarding, with the standard Statuses directory granted. */
export async function renderApp(overrides: Partial<Settings> = {}) {
  const uri = phone.grant();
  const settings = createSettingsService({ ports: phone.ports });
  await settings.load();
  await settings.update({
    onboarded: true,
    adsConsent: 'denied',
    folders: [{ uri, edition: 'standard', label: null }],
    statusFolderUri: uri,
    ...overrides,
  });
  renderFreshInstall();
  await screen.findAllByRole('tab');
  await emitLayoutEvents();
}

const getRootView = () => screen.toJSON() as HostView;

/** The test renderer has no layout pass, and the grid and the viewer wait for their size. */
async function emitLayoutEvents() {
  await act(async () => {
    for (const [view, layout] of computeLayout(getRootView())) {
      view.props.onLayout?.({ nativeEvent: { layout }, persist() {} });
    }
  });
}

export async function pressControl(role: 'button' | 'tab' | 'radio', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await emitLayoutEvents();
}

function findTextOutsideText(view: HostView): string[] {
  if (view.type === 'Text') return [];
  const strings = (view.children ?? []).filter((child) => typeof child === 'string');
  return [...strings, ...getChildViews(view).flatMap(findTextOutsideText)];
}

/** Describes what a browser would draw correctly in the current tree, and Android would not. */
export function findNativeFaults(): string[] {
  const root = getRootView();
  return [
    ...findTextOutsideText(root).map((text) => `String "${text}" is outside <Text>`),
    ...findExpandedAncestors(root, 1),
    ...findExpandedAncestors(root, 2),
  ];
}
