import { readFileSync } from 'node:fs';

import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { readLocales } from '@/plugins/readLocales';

const LOCALES = readLocales('.');
const TRANSLATED_LOCALES = LOCALES.filter(({ language }) => language !== 'en');

const readNativeFile = (filePath: string) => readFileSync(`native/${filePath}`, 'utf8');
const getPlaceholders = (text: string) => text.match(/%[\d$]*(@|[a-z]+)?/g) ?? [];

function mapPlaceholders(texts: Record<string, string>) {
  return Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, text ? getPlaceholders(text) : 'missing'])
  );
}

function readWearXml(language: string) {
  const qualifier = language === 'en' ? '' : `-${language}`;
  return readNativeFile(`wear-os/src/main/res/values${qualifier}/strings.xml`);
}

function readWearTexts(language: string): Record<string, string> {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return Object.fromEntries(
    parser
      .parse(readWearXml(language))
      .resources.string.filter(({ translatable }) => translatable !== 'false')
      .map((element) => [element.name, element['#text']])
  );
}

/** A key of Localizable.xcstrings is its English text. */
function readCatalogTexts(catalogName: string, appleLanguage: string): Record<string, string> {
  const { strings } = JSON.parse(readNativeFile(`apple-watch/${catalogName}.xcstrings`));
  return Object.fromEntries(
    Object.keys(strings).map((key) => [
      key,
      strings[key].localizations[appleLanguage]?.stringUnit.value ??
        (appleLanguage === 'en' ? key : ''),
    ])
  );
}

describe.each(TRANSLATED_LOCALES)('the watch apps in $language', ({ language, appleLanguage }) => {
  test('Wear OS has the English keys and placeholders', () => {
    expect(mapPlaceholders(readWearTexts(language))).toEqual(mapPlaceholders(readWearTexts('en')));
  });

  test('Wear OS has well-formed XML without an unescaped quote', () => {
    expect(XMLValidator.validate(readWearXml(language))).toBe(true);
    expect(Object.values(readWearTexts(language)).join()).not.toMatch(/(?<!\\)['"]/);
  });

  test.each(['Localizable', 'InfoPlist'])(
    'the watchOS catalog %s has the English keys and placeholders',
    (catalogName) => {
      expect(mapPlaceholders(readCatalogTexts(catalogName, appleLanguage))).toEqual(
        mapPlaceholders(readCatalogTexts(catalogName, 'en'))
      );
    }
  );
});

test.each(LOCALES)(
  "the phone's instructions in $language quote the buttons of both watch apps",
  ({ language, appleLanguage, texts }) => {
    const wearTexts = readWearTexts(language);
    const appleTexts = readCatalogTexts('Localizable', appleLanguage);

    expect([appleTexts.Start, appleTexts.Stop]).toEqual([wearTexts.start, wearTexts.stop]);
    expect(texts.watch.steps.start).toContain(wearTexts.start);
    expect(texts.watch.steps.stop).toContain(wearTexts.stop);
  }
);

test('the watchOS catalog has the texts of the view, and no other', () => {
  const literals = readNativeFile('apple-watch/RecorderView.swift').matchAll(
    /\b(?:Text|Button|Label|confirmationDialog)\("(.*?)"/g
  );
  const keys = [...literals].map(([, literal]) => literal.replace(/\\\(.*\)/, '%@'));

  expect(new Set(keys)).toEqual(new Set(Object.keys(readCatalogTexts('Localizable', 'en'))));
});

test('the watchOS catalog has every permission prompt', () => {
  const promptKeys = readNativeFile('apple-watch/Info.plist').match(/\w+UsageDescription/g);

  expect(Object.keys(readCatalogTexts('InfoPlist', 'en'))).toEqual(promptKeys);
});
