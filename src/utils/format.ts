import type { TFunction } from 'i18next';
import prettyBytes from 'pretty-bytes';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/limits';

export type Formats = ReturnType<typeof createFormats>;

type ByteUnit = 'B' | 'kB' | 'MB' | 'GB' | 'TB';

export const startOfDay = (time: number) => new Date(time).setHours(0, 0, 0, 0);

/** Units come from the catalogue: Hermes has no RelativeTimeFormat, and its units are unreliable. */
export function createFormats(locales: string[], t: TFunction) {
  const plain = new Intl.NumberFormat(locales);
  const twoDigits = new Intl.NumberFormat(locales, { minimumIntegerDigits: 2 });
  const percent = new Intl.NumberFormat(locales, { style: 'percent' });
  const calendarDay = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const date = new Intl.DateTimeFormat(locales, calendarDay);
  const dateTime = new Intl.DateTimeFormat(locales, {
    ...calendarDay,
    hour: 'numeric',
    minute: '2-digit',
  });

  /** A length of time in its largest unit: "45 s", "3 h". */
  function span(ms: number): string {
    if (ms < MINUTE_MS) return t('format.seconds', { value: Math.ceil(ms / SECOND_MS) });
    if (ms < HOUR_MS) return t('format.minutes', { value: Math.floor(ms / MINUTE_MS) });
    if (ms < DAY_MS) return t('format.hours', { value: Math.floor(ms / HOUR_MS) });
    return t('format.days', { value: Math.floor(ms / DAY_MS) });
  }

  return {
    span,
    number: (value: number) => plain.format(value),
    /** Rounds down, so that nothing unfinished reads 100%. */
    percent: (fraction: number) => percent.format(Math.floor(fraction * 100 + 1e-9) / 100),
    date: (time: number) => date.format(time),
    dateTime: (time: number) => dateTime.format(time),
    age: (time: number, now: number) =>
      now - time < MINUTE_MS ? t('format.now') : span(now - time),

    day(time: number, now: number): string {
      const daysAgo = Math.round((startOfDay(now) - startOfDay(time)) / DAY_MS);
      if (daysAgo === 0) return t('format.today');
      return daysAgo === 1 ? t('format.yesterday') : date.format(time);
    },

    bytes(count: number): string {
      const [value, unit] = prettyBytes(Math.round(count)).split(' ');
      return t(`format.${unit as ByteUnit}`, { value: Number(value) });
    },

    /** Pixel dimensions in the locale's digits, without grouping: "1080 × 1920". */
    formatDimensions(width: number, height: number): string {
      const ungrouped = new Intl.NumberFormat(locales, { useGrouping: false });
      return t('media.info.pixels', {
        width: ungrouped.format(width),
        height: ungrouped.format(height),
      });
    },

    /** A position in a video: "0:07", "1:02:03". */
    duration(ms: number): string {
      const whole = Math.round(ms / SECOND_MS);
      const hours = Math.floor(whole / 3600);
      const [first = 0, ...rest] = [
        ...(hours ? [hours] : []),
        Math.floor(whole / 60) % 60,
        whole % 60,
      ];
      return [plain.format(first), ...rest.map((part) => twoDigits.format(part))].join(':');
    },
  };
}
