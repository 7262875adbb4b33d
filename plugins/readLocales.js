const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

/**
 * Reads every file in locales/. Apple names Simplified Chinese by its script.
 * @param {string} projectRoot
 * @returns {{ language: string, appleLanguage: string, texts: typeof import('../locales/en.json') }[]}
 */
function readLocales(projectRoot) {
  const directory = path.join(projectRoot, 'locales');
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => {
      const language = path.basename(fileName, '.json');
      return {
        language,
        appleLanguage: language === 'zh' ? 'zh-Hans' : language,
        texts: JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')),
      };
    });
}

module.exports = { readLocales };
