import { afterEach, expect, test, vi } from 'vitest';
import { CATALOGUE_LOADERS } from '@/locales';
import { LANGUAGES } from '@/models/settings';
import { createTestService, loadWording } from './support';

afterEach(() => vi.restoreAllMocks());

test.each([
  ['en-GB', 'Save'],
  ['es-MX', 'Guardar'],
  ['pt-BR', 'Salvar'],
  ['fr-FR', 'Enregistrer'],
  ['de-DE', 'Speichern'],
  ['id-ID', 'Simpan'],
  ['hi-IN', 'सेव करें'],
  ['ar-EG', 'حفظ'],
])('the system language %s is translated from its own catalogue', async (systemTag, expected) => {
  const { i18n } = await loadWording(systemTag);
  expect(i18n.t('common.save')).toBe(expected);
});

test('only the catalogue of the active language is loaded', async () => {
  for (const language of LANGUAGES) vi.spyOn(CATALOGUE_LOADERS, language);

  await loadWording('fr-FR');

  const loadedLanguages = LANGUAGES.filter(
    (language) => vi.mocked(CATALOGUE_LOADERS[language]).mock.calls.length > 0,
  );
  expect(loadedLanguages).toEqual(['fr']);
});

test('a refresh with an unchanged locale does not reload the catalogue', async () => {
  const loadFrench = vi.spyOn(CATALOGUE_LOADERS, 'fr');
  const { service } = createTestService(['fr-FR']);

  await service.refresh();
  await service.refresh();

  expect(loadFrench).toHaveBeenCalledOnce();
});

test('a catalogue that loads late does not replace a newer choice', async () => {
  const french = await CATALOGUE_LOADERS.fr();
  let resolveFrench: (catalogue: typeof french) => void;
  vi.spyOn(CATALOGUE_LOADERS, 'fr').mockReturnValue(
    new Promise((resolve) => (resolveFrench = resolve)),
  );
  const { service, settingsStore } = createTestService(['fr-FR']);
  const frenchRefresh = service.refresh();

  settingsStore.setState({ language: 'de' });
  await service.refresh();
  resolveFrench(french);
  await frenchRefresh;

  expect(service.store.getState().wording.language).toBe('de');
});
