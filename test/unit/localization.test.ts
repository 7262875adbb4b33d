import { createI18n } from '@/services/localization/createI18n';
import { findDeviceLanguage, findFormatLocale } from '@/services/localization/resolveLanguage';
import { TRANSLATIONS } from '@/services/localization/translations';
import { type Language, LANGUAGES } from '@/types/settings';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`)
  );
}

const englishTexts = new Map(flattenTexts(TRANSLATIONS.en));

/** Intl counts 0 as singular in Portuguese, where pilots write "0 pousos". */
function getPluralCategories(language: Language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return language === 'pt' ? [...pluralCategories, 'zero'] : pluralCategories;
}

function getExpectedKeys(language: Language) {
  const pluralCategories = getPluralCategories(language);
  const keys = [...englishTexts.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key]
  );
  return [...new Set(keys)].sort();
}

/** A singular may leave out its count. */
function getPlaceholders(key: string, text: string) {
  const placeholders = [...new Set(text.match(/{{.*?}}/g))];
  return placeholders.filter((name) => !(name === '{{count}}' && key.endsWith('_one'))).sort();
}

describe.each(LANGUAGES)('language %s', (language) => {
  const texts = flattenTexts(TRANSLATIONS[language]);

  test('has every English key in its own plural forms, and no other key', () => {
    expect(texts.map(([key]) => key).sort()).toEqual(getExpectedKeys(language));
  });

  test('has the placeholders of the English texts', () => {
    const mismatches = texts.filter(([key, text]) => {
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return String(getPlaceholders(key, text)) !== String(getPlaceholders(key, englishText));
    });

    expect(mismatches).toEqual([]);
  });

  test('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('Polish uses different plural forms for 1, 2 and 5', () => {
  const { t } = createI18n('pl');

  const texts = [1, 2, 5].map((count) => t('common.startup.restored', { count }).replace(/\d/, ''));

  expect(new Set(texts).size).toBe(3);
});

test('Portuguese uses the plural for 0', () => {
  expect(createI18n('pt').t('logbook.list.landingCount', { count: 0 })).toBe('0 pousos');
});

test.each([
  [['de-CH', 'en-GB'], 'de'],
  [['fi-FI', 'sv-FI'], 'sv'],
  [['zh-Hans-CN'], 'zh'],
  [['fi-FI'], 'en'],
])('device languages %j give %s', (languageTags, expectedLanguage) => {
  expect(findDeviceLanguage(languageTags)).toBe(expectedLanguage);
});

test("numbers follow the device's regional form of the chosen language", () => {
  expect(findFormatLocale('de', ['en-GB', 'de-CH'])).toBe('de-CH');
});
