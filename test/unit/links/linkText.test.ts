import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { URL as PhoneURL } from 'whatwg-url-minimum';
import { addressOf } from '@/models/linkAddress';
import { readLink } from '@/models/linkText';

const A = 'https://example.com/a.jpg';
const ofLength = (length) => `https://host/${'a'.repeat(length - 17)}.jpg`;

describe.each([
  ["Node's URL", URL],
  ["the phone's URL", PhoneURL],
])('with %s', (_name, implementation) => {
  beforeAll(() => void vi.stubGlobal('URL', implementation));
  afterAll(() => void vi.unstubAllGlobals());

  test.each([
    `Look at this\n${A}.`,
    `Look at this\r\n${A}\r\n`,
    `Look at this${A}`,
    `Link:${A}, thanks`,
    `Seen ${A}?!`,
    `${A} is better than b.jpg`,
    `${A}.`,
    `${A})`,
    `${A}…`,
    `${A}#top`,
    `${A}😍`,
    `${A}—nice`,
    ' HTTPS://Example.COM/a.jpg ',
    'https://example.com.:443/a.jpg',
    `\ufeff\u200e${A}\u200f\u00a0`,
    '\u202ahttps://exam\u200bple.com/\u00ada.jpg\u200d\u202c',
    `"${A}"`,
    `'${A}'`,
    `“${A}”`,
    `„${A}“`,
    `«${A}»`,
    `<${A}>`,
    `(see ${A}).`,
    `[${A}]`,
    `[a photo](${A})`,
    `[${A}](${A})`,
    `*${A}*`,
    `_${A}_`,
    `\`\`\`${A}\`\`\``,
    `<img src="${A}" alt="a">`,
    `[img]${A}[/img]`,
    `看这个：${A}。好看`,
    `看${A}好看`,
    `「${A}」`,
    `（${A}）`,
    `انظر ${A}، شكرا`,
    `यह देखो ${A}।`,
    'example.com/a.jpg',
    'see example.com/a.jpg.',
    '//example.com/a.jpg',
    'https:/example.com/a.jpg',
    `From news.example.org: ${A}`,
    `http://old.example.com or ${A}`,
    `Made with https://example.org/app\n${A}`,
    `${A},https://example.com/b.jpg`,
    `${A}${A}`,
    `${A}，还有https://example.com/b.jpg?w=1`,
    `||${A}||`,
    `https://${A}`,
    `url('${A}');`,
    '{"url":"https:\\/\\/example.com\\/a.jpg"}',
    'https:\\u002F\\u002Fexample.com\\u002Fa.jpg',
    'https:&#x2F;&#x2F;example.com&#x2F;a.jpg',
  ])('finds the link in %j', (text) => {
    expect(readLink(text)).toEqual({ kind: 'web', url: A });
  });

  test.each([
    'https://host/a.jpg',
    'https://host/File_(1)',
    'https://host/a.jpg?sig=ab)',
    'https://host/a.jpg?sig=ab.',
    'https://host/a.jpg?Signature=a~b-c__',
    "https://host/it's.jpg",
    'https://host/x.jpg:large',
    'https://host/@ann/a.jpg?by=ann@example.com',
    'https://host/a.jpg?size[w]=1',
    'https://host/web/2020/https://example.com/a.jpg',
    'https://localhost:8443/a.jpg',
    'https://127.0.0.1:8443/a.jpg',
    'https://[::1]:8443/a.jpg',
    'https://my_bucket.example.com/a.jpg',
    'https://xn--bcher-kva.example/a.jpg',
    'https://notinstagram.com/a.jpg',
    'https://instagram.com.example.org/a.jpg',
    'https://example.org/instagram.com/a.jpg',
    ofLength(2048),
  ])('leaves %s as it is', (url) => {
    expect(readLink(url)).toEqual({ kind: 'web', url });
  });

  test.each([
    ['Look at this\nhttps://host/a.jpg.', 'https://host/a.jpg'],
    [' HTTPS://Host/a.jpg ', 'https://host/a.jpg'],
    ['See https://host/a.jpg?w=9.', 'https://host/a.jpg?w=9'],
    ['https://host/a.jpg?w=9。好', 'https://host/a.jpg?w=9'],
    ['(https://host/File_(1))', 'https://host/File_(1)'],
    ['At https://[::1]:8443/a.jpg.', 'https://[::1]:8443/a.jpg'],
    ['localhost:8443/a.jpg', 'https://localhost:8443/a.jpg'],
    ['127.0.0.1:8443/a.jpg', 'https://127.0.0.1:8443/a.jpg'],
    ['notinstagram.com', 'https://notinstagram.com/'],
    ['https://host/a[1].jpg?x=a|b&s=%2B', 'https://host/a%5B1%5D.jpg?x=a%7Cb&s=%2B'],
    ['https://host/100%^.jpg?q={5%}&r=%2f', 'https://host/100%25%5E.jpg?q=%7B5%25%7D&r=%2f'],
    ['https://host/my trip (1).mp4', 'https://host/my%20trip%20(1).mp4'],
    ['<img src="https://host/a.jpg?w=1&amp;h=2">', 'https://host/a.jpg?w=1&h=2'],
    ['看 https://host/海（1）.jpg。', `https://host/${encodeURI('海（1）')}.jpg`],
    ['https://host/می\u200cروم.jpg', `https://host/${encodeURI('می\u200cروم')}.jpg`],
    ['https://host/my trip.mp4?dl=1', 'https://host/my%20trip.mp4?dl=1'],
    ['https://host/a.mp4?title=My Trip&sig=ab', 'https://host/a.mp4?title=My%20Trip&sig=ab'],
    ['<img src="https://host/my trip.jpg" alt="a">', 'https://host/my%20trip.jpg'],
    ['https://host/a?id=1 nice one', 'https://host/a?id=1'],
    ['https://host/a?id=1，还有https://host/b?id=2', 'https://host/a?id=1'],
    ['Via https://host/app https://host/Gx7?format=jpg', 'https://host/Gx7?format=jpg'],
    ['Via https://host/app https://host/x.jpg:large', 'https://host/x.jpg:large'],
  ])('reads %j as %s', (text, url) => {
    expect(readLink(text)).toEqual({ kind: 'web', url });
  });

  test.each(['&amp;amp;', '&#38;', '&#038;', '&#x26;', '\\u0026', '\\u0026amp;'])(
    'reads %s as an ampersand',
    (escape) => {
      expect(readLink(`${A}?w=1${escape}h=2`)).toEqual({ kind: 'web', url: `${A}?w=1&h=2` });
    },
  );

  test.each([
    'https://host/thumb/L’été.jpg/800px-L’été.jpg',
    'https://host/thumb/海（1）.jpg/800px-海（1）.jpg',
    'https://host/a.mp4?title=Fun😀&sig=ab',
    'https://host/get?name=A—B&sig=ab',
    'https://host/get?name=L’été',
    'https://host/😀/photo?id=4',
  ])('keeps the punctuation inside %s', (url) => {
    expect(readLink(`See ${url}。`)).toEqual({ kind: 'web', url: encodeURI(url) });
  });

  test.each([
    ['https://m.facebook.com/share/r/abc/', 'networkB'],
    ['fb.watch/abc', 'networkB'],
    ['https://video.xx.fbcdn.net:8443/a.mp4', 'networkB'],
    ['https://WWW.Instagram.com./reel/abc', 'networkA'],
    ['https://scontent.cdninstagram.com/a.jpg', 'networkA'],
    ['https://%69nstagram.com/p/abc', 'networkA'],
  ])('%s belongs to %s', (text, kind) => {
    expect(readLink(text).kind).toBe(kind);
  });

  test.each([
    ['not-https', 'http://host/a.jpg'],
    ['not-https', 'Look at http://www.instagram.com/p/abc'],
    ['not-https', 'ftp://host/a.jpg'],
    ['not-https', 'file:///sdcard/a.jpg'],
    ['not-https', 'content://media/external/images/1'],
    ['not-https', 'blob:https://example.com/1f2e'],
    ['not-https', `data:image/png;base64,${'A'.repeat(90_000)}`],
    ['no-host', 'https:///a.jpg'],
    ['no-host', 'https://'],
    ['no-host', 'https://:443/a.jpg'],
    ['bad-address', 'https://example..com/a.jpg'],
    ['bad-address', 'https://example,com/a.jpg'],
    ['bad-address', 'https://host:99999/a.jpg'],
    ['too-long', ofLength(2049)],
    ['text-too-long', `${A} ${'word '.repeat(2_000_000)}`],
    ['has-credentials', 'https://user:pw@host/a.jpg'],
    ['has-credentials', 'https://instagram.com@host/a.jpg'],
    ['non-ascii-host', 'https://ｉｎｓｔａｇｒａｍ.com/p/abc'],
    ['non-ascii-host', 'ｉｎｓｔａｇｒａｍ.com'],
    ['non-ascii-host', 'https://instagram。com/p/abc'],
    ['non-ascii-host', 'https://%EF%BD%89g.me/abc'],
    ['non-ascii-host', 'https://bücher.example/a.jpg'],
    ['no-link', ''],
    ['no-link', 'See you at 5.30, ok?'],
    ['no-link', 'ann@example.com'],
    ['no-link', 'clip.mov'],
  ])('refuses with %s (%#)', (problem, text) => {
    expect(readLink(text)).toEqual({ kind: 'invalid', problem });
  });

  test('any accepted link is legal for java.net.URI, and is not changed by a second reading', () => {
    const javaUri =
      /^https:\/\/host\/(?:[\w.~!$&'()*+,;=:@/-]|%[\da-f]{2})*(?:\?(?:[\w.~!$&'()*+,;=:@/?[\]-]|%[\da-f]{2})*)?$/i;
    const tails = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(tails, (tail) => {
        const link = readLink(`https://host/${tail}`);
        expect(link.url).toMatch(javaUri);
        expect(addressOf(link.url)).toEqual(link);
      }),
      { seed: 31, numRuns: 1000, examples: [['\ud800'], ['?\udc00']] },
    );
  });
});
