import PluralRules from 'intl-pluralrules/plural-rules';

/**
 * The library selects a category from the formatted count and cannot parse "1,003", so with
 * grouping on, every count from 1,000 is `other`.
 */
class UngroupedPluralRules extends PluralRules {
  constructor(locales?: string | string[], options?: Intl.PluralRulesOptions) {
    const ungroupedOptions = { ...options, useGrouping: false };
    super(locales, ungroupedOptions);
  }
}

/** Hermes has no `Intl.PluralRules`, and without it i18next silently applies English rules. */
export function installPluralRules(): void {
  if (!('PluralRules' in Intl)) Object.assign(Intl, { PluralRules: UngroupedPluralRules });
}
