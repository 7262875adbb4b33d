import { type CloudLayer, type Conditions, NO_CONDITIONS } from './Conditions';
import { decodeGroup } from './decodeGroup';

/** Two groups contain a space: `1 1/2SM`, and a wind with its variation. */
const GROUP = /\d \d\/\dSM|\S+(?:KT|MPS|KMH) \d{3}V\d{3}\b|\S+/g;

/** Flags, and slashes in place of a measurement. */
const GROUP_WITHOUT_WEATHER = /^(AUTO|COR|CC[A-Z]|RTD|NOSIG|\$|[AQ]?\/+(KT|SM|MPS)?)$/;

const CEILING_COVER = /^(BKN|OVC|VV)/;

export type DecodedConditions = { conditions: Conditions; undecodedGroups: string[] };

/** Removes what copying adds: line breaks, lower case, quotation marks and the closing `=`. */
export function normalizeReport(raw: string): string {
  return raw
    .toUpperCase()
    .replace(/[\s="]+/g, ' ')
    .trim();
}

export function removeRemarks(text: string): string {
  return text.split(/ RMK/)[0];
}

function concatLists<Item>(first: Item[] | null, second?: Item[] | null): Item[] | null {
  return second ? [...(first ?? []), ...second] : first;
}

/** The first value counts: a later one is a minimum, a second sensor or an unmarked trend. */
function addGroup(conditions: Conditions, group: Partial<Conditions>): Conditions {
  return {
    wind: conditions.wind ?? group.wind ?? null,
    visibility: conditions.visibility ?? group.visibility ?? null,
    clouds: concatLists(conditions.clouds, group.clouds),
    weather: concatLists(conditions.weather, group.weather),
    temperatureC: conditions.temperatureC ?? group.temperatureC ?? null,
    dewpointC: conditions.dewpointC ?? group.dewpointC ?? null,
    qnhHpa: conditions.qnhHpa ?? group.qnhHpa ?? null,
  };
}

/** A mistyped ceiling has an unknown base. Dropping it could turn the report into VFR. */
function salvageCeiling(group: string): Partial<Conditions> {
  const cover = CEILING_COVER.exec(group)?.[0] as CloudLayer['cover'] | undefined;
  return cover ? { clouds: [{ cover, baseFt: null, convectiveType: null }] } : {};
}

/** Decodes group by group, because the parser skips unknown groups without saying which. */
export function decodeConditions(text: string): DecodedConditions {
  let conditions = NO_CONDITIONS;
  const undecodedGroups: string[] = [];
  for (const group of text.match(GROUP) ?? []) {
    if (GROUP_WITHOUT_WEATHER.test(group)) continue;
    const decodedGroup = decodeGroup(group);
    if (!decodedGroup) undecodedGroups.push(group);
    conditions = addGroup(conditions, decodedGroup ?? salvageCeiling(group));
  }
  return { conditions, undecodedGroups };
}
