import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { accountLabelOf, isAccountNameTooLong } from '@/models/accounts';
import { editionOf, isNamedStatuses, nameOf, pathOf } from '@/models/statusFolder';
import { documentUriOf, STANDARD_FOLDER, treeUriOf } from '../../support/phone';

describe('a folder URI', () => {
  it.each([
    ['Android/media/com.whatsapp/WhatsApp/Media/.Statuses', 'standard'],
    ['Android/media/com.whatsapp/WhatsApp/accounts/1002/Media/.Statuses', 'standard'],
    ['Android/media/com.whatsapp.w4b/WhatsApp Business/Media/.Statuses', 'business'],
    ['Android/media/com.whatsapp.w4b/WhatsApp/Media/.Statuses', 'business'],
    ['WhatsApp/Media/.Statuses', 'standard'],
    ['whatsapp business/Media/.Statuses', 'business'],
    ['Android/media/com.whatsapp.clone/Other/.Statuses', undefined],
  ])('at %s names the edition %s', (path, edition) => {
    expect(editionOf(treeUriOf(path))).toBe(edition);
  });

  it.each([
    ['Media/.Statuses', true],
    ['Backup/STATUSES', true],
    ['.statuses', true],
    ['DCIM/Camera', false],
    ['Media/.Statuses/old', false],
    ['Media/My Statuses', false],
    ['', false],
  ])('at "%s" is named Statuses: %s', (path, expected) => {
    expect(isNamedStatuses(treeUriOf(path))).toBe(expected);
  });

  it('may lie on a memory card', () => {
    const uri =
      'content://com.android.externalstorage.documents/tree/1A2B-3C4D%3AMedia%2F.Statuses';
    expect(pathOf(uri)).toBe('Media/.Statuses');
  });
});

it('reads any file name back from its URI', () => {
  const names = fc.string({ unit: 'grapheme', minLength: 1 }).filter((name) => !name.includes('/'));
  fc.assert(
    fc.property(names, (name) => nameOf(documentUriOf(STANDARD_FOLDER, name)) === name),
    { seed: 7, examples: [['a+b 100%25.jpg'], ['12:30 #1?.jpg']] },
  );
});

it('tidies an account name, and counts its length in characters', () => {
  expect(accountLabelOf('  Work \n phone ')).toBe('Work phone');
  expect(accountLabelOf('   ')).toBeNull();
  expect(isAccountNameTooLong(` ${'🙂'.repeat(30)} `)).toBe(false);
  expect(isAccountNameTooLong('x'.repeat(31))).toBe(true);
});
