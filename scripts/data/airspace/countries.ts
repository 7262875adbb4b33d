const EUROPE =
  'al at ba be bg ch cy cz de dk ee es fi fr gb gr hr hu ie is it lt lu lv md me mk mt nl no pl pt ro rs se si sk tr';
const NORTH_AMERICA = 'ca mx us';
const OCEANIA = 'au nz';

export const DEFAULT_COUNTRY_CODES = `${EUROPE} ${NORTH_AMERICA} ${OCEANIA}`.split(' ');

/** Parses the value of `--countries`, such as `de,AT,ch`. */
export function parseCountryCodes(list: string): string[] {
  const codes = list.split(',').map((code) => code.trim().toLowerCase());
  const invalidCode = codes.find((code) => !/^[a-z]{2}$/.test(code));
  if (invalidCode !== undefined) {
    throw new Error(`--countries takes two-letter ISO codes, got "${invalidCode}".`);
  }
  return [...new Set(codes)];
}
