import { box, disc, smallFolder, sparkle, tick, WASH } from './shapes';
import type { Pen } from './styles';

export const CANVAS = { width: 160, height: 128 };

type Layer = [pen: Pen, path: string, transform?: string];

// Layers are painted back to front.
const drawings = {
  statuses: [
    ['wash', WASH.pebble],
    ['dashed', box(27, 36, 38, 62, 8), 'rotate(-12 46 67)'],
    ['dashed', box(95, 36, 38, 62, 8), 'rotate(12 114 67)'],
    ['paper', box(53, 18, 54, 92, 10)],
    ['line', 'M62 28h8m6 0h8'],
    ['soft', 'M90 28h8M70 101h20' + sparkle(128, 19)],
    ['amber', disc(87, 55, 9)],
    ['line', 'M53 82C60 78 63 70 69 70C75 70 79 78 85 83M53 92C76 93 90 76 107 81'],
  ],
  folder: [
    ['wash', WASH.leaning],
    ['shade', 'M32 96V38q0 -8 8 -8h18l9 9h47q8 0 8 8v49q0 8 -8 8H40q-8 0 -8 -8Z'],
    ['paper', box(70, 20, 42, 52, 6), 'rotate(9 91 46)'],
    ['line', disc(100, 33, 4) + 'M70 52l11 -11q2 -2 4 0l18 18', 'rotate(9 91 46)'],
    ['amber', 'M43 64q1.5 -6 8 -6h75q8 0 6 8l-8 32q-1.5 6 -8 6H40q-8 0 -6 -7Z'],
    ['onAmber', 'M83 73v16m-8 -8h16'],
    ['soft', sparkle(134, 30) + disc(22, 58, 2)],
  ],
  allSaved: [
    ['wash', WASH.bean],
    ['shade', box(38, 28, 62, 72, 9), 'rotate(-12 69 64)'],
    ['paper', box(50, 24, 64, 76, 9)],
    ['line', disc(95, 44, 6) + 'M50 73l17 -18q3 -3 6 0l28 29M50 84h64'],
    ['amber', disc(112, 91, 17)],
    ['onAmber', tick(112, 91)],
    ['soft', sparkle(132, 46) + sparkle(26, 92) + disc(126, 26, 2)],
  ],
  link: [
    ['wash', WASH.pebble],
    ['paper', box(33, 36, 52, 32, 16), 'rotate(-32 80 52)'],
    ['amber', box(75, 36, 52, 32, 16), 'rotate(-32 80 52)'],
    ['shade', box(43, 46, 26, 12, 6) + box(89, 46, 28, 12, 6), 'rotate(-32 80 52)'],
    ['paper', box(59, 46, 42, 12, 6), 'rotate(-32 80 52)'],
    ['paper', box(30, 93, 100, 20, 10)],
    ['soft', 'M42 103h14m6 0h34' + sparkle(38, 28) + disc(130, 68, 2)],
    ['line', 'M103 99v8'],
  ],
  downloads: [
    ['wash', WASH.leaning],
    ['shade', 'M34 84l11 -23q2 -4 7 -4h56q5 0 7 4l11 23v14H34Z'],
    ['paper', 'M34 84h24q3 0 4 3q2 7 8 7h20q6 0 8 -7q1 -3 4 -3h24v17q0 9 -9 9H43q-9 0 -9 -9Z'],
    [
      'amber',
      'M72 30q0 -3 3 -3h10q3 0 3 3v20h8q4 0 1.5 3L83 74q-3 4 -6 0L62.5 53q-2.5 -3 1.5 -3h8Z',
    ],
    ['soft', 'M74 20h12M77 13h6' + sparkle(120, 34) + disc(42, 38, 2)],
  ],
  library: [
    ['wash', WASH.bean],
    ['paper', box(38, 24, 38, 38, 8) + box(38, 69, 38, 38, 8)],
    ['line', disc(65, 35, 3.5) + 'M38 53l10 -10q2 -2 4 0l19 19M52 80v16l13 -8Z'],
    ['dashed', box(83, 69, 38, 38, 8)],
    ['amber', box(86, 19, 38, 38, 8), 'rotate(10 105 38)'],
    ['onAmber', 'M98 29h14v19l-7 -5l-7 5Z', 'rotate(10 105 38)'],
    ['soft', 'M96 88h12m-6 -6v12' + sparkle(24, 38) + disc(136, 66, 2)],
  ],
  search: [
    ['wash', WASH.pebble],
    ['paper', box(34, 22, 64, 80, 9)],
    ['soft', 'M45 37h28M45 49h12M45 61h8M45 73h9M45 87h18' + sparkle(126, 28)],
    ['amber', box(116, 58, 31, 12, 6), 'rotate(45 90 64)'],
    ['paper', disc(90, 64, 27)],
    ['shade', disc(90, 64, 20)],
    ['soft', 'M78 62a12 12 0 0 1 10 -10'],
  ],
  favourites: [
    ['wash', WASH.leaning],
    ['paper', box(39, 20, 66, 80, 9), 'rotate(-8 72 60)'],
    ['line', disc(86, 39, 6) + 'M39 70l17 -18q3 -3 6 0l29 30M39 82h66', 'rotate(-8 72 60)'],
    [
      'amber',
      'M106 108C96 101 83 92 83 80C83 66 100 62 106 75C112 62 129 66 129 80C129 92 116 101 106 108Z',
      'rotate(10 106 86)',
    ],
    ['soft', sparkle(126, 44) + disc(138, 60, 2) + disc(26, 76, 2)],
  ],
  unavailable: [
    ['wash', WASH.bean],
    ['paper', 'M48 90a20 20 0 0 1 -2 -39.9a29 29 0 0 1 56 -7a23.6 23.6 0 1 1 6 46.9Z'],
    ['soft', 'M57 50a18 18 0 0 1 14 -15' + sparkle(130, 28) + disc(34, 102, 2)],
    ['amber', disc(100, 90, 17)],
    ['onAmber', 'M93 90h14'],
  ],
  history: [
    ['wash', WASH.pebble],
    ['line', 'M38 52A45 45 0 1 1 59 104M33 42l5 10l10 -5'],
    ['dashed', 'M51 98A45 45 0 0 1 36 64'],
    ['paper', disc(81, 65, 33)],
    ['soft', 'M81 91v-4M55 65h4M63 47l2 2M63 83l2 -2M99 83l-2 -2' + sparkle(136, 24)],
    ['amber', 'M81 65V40A25 25 0 0 1 104.5 73.5Z'],
    ['paper', disc(81, 65, 3.5)],
  ],
  privacy: [
    ['wash', WASH.leaning],
    ['paper', box(42, 15, 58, 98, 11)],
    ['soft', 'M65 23h12M63 105h16' + sparkle(124, 30) + disc(28, 78, 2)],
    ['shade', box(51, 33, 40, 44, 6)],
    ['line', disc(79, 45, 3.5) + 'M51 66l10 -10q2 -2 4 0l20 21'],
    [
      'amber',
      'M104 55C110 60 117 62 126 63V80C126 94 116 103 104 108C92 103 82 94 82 80V63C91 62 98 60 104 55Z',
    ],
    ['onAmber', disc(104, 77, 4.5) + 'M104 82v9'],
  ],
  broken: [
    ['wash', WASH.bean],
    ['paper', 'M78 28H42q-9 0 -9 9v54q0 9 9 9h35l-5 -18l9 -17l-10 -18Z', 'rotate(-6 76 100)'],
    ['line', 'M33 84l18 -20q3 -3 6 0l15 18', 'rotate(-6 76 100)'],
    ['paper', 'M84 28h34q9 0 9 9v54q0 9 -9 9H83l-5 -18l9 -17l-10 -18Z', 'rotate(7 84 100)'],
    ['line', 'M80 89l17 -13q3 -2 6 0l24 15', 'rotate(7 84 100)'],
    ['amber', disc(113, 52, 9)],
    ['soft', 'M82 19v-8M71 20l-4 -6M93 20l4 -6'],
  ],
  hiddenFolders: [
    ['wash', WASH.pebble],
    ['paper', box(28, 13, 80, 102, 11)],
    [
      'line',
      'M28 37h80M38 21h10m-10 4.5h10m-10 4.5h10' +
        disc(97, 20.5, 0.4) +
        disc(97, 25.5, 0.4) +
        disc(97, 30.5, 0.4),
    ],
    ['soft', 'M56 25.5h24' + sparkle(130, 22)],
    ['shade', smallFolder(37, 48)],
    ['dashed', smallFolder(37, 81)],
    ['paper', box(74, 42, 66, 54, 8)],
    ['soft', 'M83 53h34M83 63h24'],
    ['line', 'M83 80h24'],
    ['amber', box(115, 71, 18, 18, 5)],
    ['onAmber', 'M119.5 80.5l3 3l6 -7'],
  ],
  accounts: [
    ['wash', WASH.leaning],
    ['line', 'M44 38v52q0 8 8 8h14M44 56q0 8 8 8h14'],
    ['paper', smallFolder(30, 16) + smallFolder(66, 86)],
    ['amber', smallFolder(66, 52)],
    ['line', 'M103 61h26'],
    ['soft', 'M67 29h32M103 69h14M103 95h22M103 103h12' + sparkle(128, 30)],
  ],
} satisfies Record<string, Layer[]>;

export type IllustrationName = keyof typeof drawings;

export const DRAWINGS: Record<IllustrationName, Layer[]> = drawings;
