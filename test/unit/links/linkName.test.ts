import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkRename } from '@/models/fileName';
import { deriveFileName } from '@/models/linkName';
import { mediaTypeOfMime } from '@/models/mediaType';

function getFileName(path, disposition, mime = 'image/jpeg') {
  const url = `https://cdn.example.com${path}`;
  return deriveFileName({ finalUrl: url, originalUrl: url, disposition }, mediaTypeOfMime(mime));
}

test.each([
  ["attachment;filename*=utf-8''%E6%B5%B7%2Ejpg;filename=sea.jpg", '海.jpg'],
  ["attachment; filename=sea.jpg; filename*=UTF-8'ja'%E6%B5%B7.jpg", '海.jpg'],
  ["attachment; filename*=iso-8859-1''caf%E9.jpg", 'café.jpg'],
  ["attachment; filename*=utf-8''%FF.jpg; filename=plain.jpg", 'plain.jpg'],
  ['form-data; name="attachment"; filename="b.jpg"', 'b.jpg'],
  ['attachment; filename="../../x.jpg"', 'x.jpg'],
  ['attachment; filename=C:\\Users\\x.jpg', 'x.jpg'],
  ['attachment; filename="..%2F..%2Fx.jpg"', 'x.jpg'],
  ['filename=bare.jpg', 'bare.jpg'],
  ['INLINE; FILENAME=my trip.JPG;', 'my trip.JPG'],
  ['attachment; filename="a;b.jpg"', 'a;b.jpg'],
  ['attachment; filename="%E6%B5%B7.jpg"', '海.jpg'],
  ['attachment; filename="海.jpg"', '海.jpg'],
  ['attachment; filename="50% off: <today>?.jpg"', '50% off today.jpg'],
  ['attachment; filename=".nomedia"', 'nomedia.jpg'],
  ['attachment; filename="a.jpg.apk"', 'a.jpg'],
  ['attachment; filename="a\u202egpj"', 'a gpj.jpg'],
  ['attachment; filename=".."', 'path.jpg'],
  ['attachment; filename=""', 'path.jpg'],
  ['attachment', 'path.jpg'],
  ['attachment filename="a.jpg"', 'a.jpg'],
  ["attachment; filename='a b.jpg'", 'a b.jpg'],
  [`attachment; filename*="UTF-8''%E6%B5%B7.jpg"`, '海.jpg'],
  ['attachment; filename="=?UTF-8?B?5rW3LmpwZw==?="', '海.jpg'],
  ['attachment; filename="=?utf-8?B?5rU=?= =?utf-8?B?ty5qcGc=?="', '海.jpg'],
  ['attachment; filename="=?utf-8?Q?caf=C3=A9_noir.jpg?="', 'café noir.jpg'],
  ['attachment; filename="=?utf-8?B?!?="', 'path.jpg'],
  ['attachment; filename="\ufffd\ufffd.jpg"', 'path.jpg'],
  ['attachment; filename="a.jpg", attachment; filename="a.jpg"', 'a.jpg'],
])('the header %s names the file %s', (disposition, name) => {
  expect(getFileName('/path.jpg', disposition)).toBe(name);
});

test.each([
  ['/media/Gx7?format=jpg&name=large', 'image/jpeg', 'Gx7.jpg'],
  ['/x.jpg:large', 'image/jpeg', 'x.jpg'],
  ['/x.jpeg;jsessionid=1', 'image/jpeg', 'x.jpeg'],
  ['/photo.jpg', 'image/webp', 'photo.webp'],
  ['/my%20trip%20(1).mp4', 'video/mp4', 'my trip (1).mp4'],
  ['/a%5B1%5D+b.jpg', 'image/jpeg', 'a[1]+b.jpg'],
  ['/cafe%CC%81.jpg', 'image/jpeg', 'caf\u00e9.jpg'],
  ['/caf%E9.jpg', 'image/jpeg', 'caf%E9.jpg'],
  ['/2024.06.01', 'image/jpeg', '2024.06.01.jpg'],
  ['/Map.png/revision/latest', 'image/png', 'Map.png'],
  ['/get.php?file=clips%2Ftrip.mp4', 'video/mp4', 'trip.mp4'],
  ['/a.jpg?fallback=b.jpg', 'image/jpeg', 'a.jpg'],
  ['/v0/o/images%2Fa.jpg?alt=media', 'image/jpeg', 'a.jpg'],
  ['/image?url=%2Fimg%2Fa.png%3Fv%3D1%2F2&w=640', 'image/png', 'a.png'],
  ['/image?url=https%3A%2F%2Fexample.com%2Fb%2520c.png', 'image/png', 'b c.png'],
  ['/a.jfif', 'image/jpeg', 'a.jpg'],
  ['/a.apng', 'image/png', 'a.png'],
  ['/image.php?id=4', 'image/png', 'image.png'],
  ['/photos/42/', 'image/jpeg', '42.jpg'],
  ['/', 'image/jpeg', 'cdn.example.com.jpg'],
])('%s served as %s is named %s', (path, mime, name) => {
  expect(getFileName(path, undefined, mime)).toBe(name);
});

test.each([
  ['ক', 65],
  ['কি', 32],
  ['😀', 49],
  ['a', 120],
])('150 of %s are shortened to %i whole characters', (character, expectedCount) => {
  expect(getFileName(`/${character.repeat(150)}.jpg`)).toBe(
    `${character.repeat(expectedCount)}.jpg`,
  );
});

test('any Content-Disposition gives a name that checkRename accepts unchanged', () => {
  const suggestions = fc.oneof(fc.string(), fc.string({ unit: 'binary', size: 'medium' }));
  fc.assert(
    fc.property(suggestions, (suggested) => {
      const name = getFileName('/', `inline; filename*=utf-8''${encodeURIComponent(suggested)}`);
      expect(checkRename(name, 'a.jpg')).toEqual({ name, problem: null });
    }),
    { seed: 32, numRuns: 500 },
  );
});
