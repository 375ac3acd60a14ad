import type { Page } from '@playwright/test';
import { FRAME_PATH, MEDIA_PATH, TEST_CRASH } from '../../../dev/bridge';

/** Collects a page's uncaught errors and console errors. */
export function watchFaults(page: Page) {
  const seen: string[] = [];
  const allowed = [
    new RegExp(TEST_CRASH),
    // A tile may still ask for a file that has just been deleted.
    new RegExp(`status of 404.*(${MEDIA_PATH}|${FRAME_PATH})`),
  ];
  page.on('pageerror', (error) => seen.push(error.stack || `${error.name}: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') seen.push(`${message.text()} (${message.location().url})`);
  });
  return {
    allow: (pattern: RegExp) => void allowed.push(pattern),
    unexpected: () => seen.filter((fault) => !allowed.some((pattern) => pattern.test(fault))),
  };
}
