import { type CloudLayer, type Conditions, NO_CONDITIONS, type Visibility } from './Conditions';
import { decodeGroup } from './decodeGroup';

/** Some groups contain a space: `1 1/2SM`, a wind with its variation, `WS ALL RWY`, `VC -RA`. */
const GROUP =
  /\d \d\/\dSM|\S+(?:KT|MPS|KMH) \d{3}V\d{3}\b|WS (?:ALL RWY|R(?:WY)? ?\d{2}[LCR]?)|VC [-+]?[A-Z]+\b|\S+/g;

/** Some stations write `DZ/TSRA` for `DZ TSRA`. */
const SLASH_AFTER_WEATHER = /(DZ|RA|DU)\/(?=[A-Z]{2})/g;
/** Automatic stations write `-VCTSRA` for `VCTS -RA`. */
const NEARBY_STORM_WITH_PRECIPITATION = /([-+]?)VCTS(?=[A-Z])/g;

/** Flags, and slashes in place of a measurement. */
const GROUP_WITHOUT_WEATHER = /^(AUTO|COR|CC[A-Z]|RTD|NOSIG|\$|(A|Q|RE)?\/+(KT|SM|MPS)?)$/;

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

function splitGroups(text: string): string[] {
  const standardText = text
    .replace(SLASH_AFTER_WEATHER, '$1 ')
    .replace(NEARBY_STORM_WITH_PRECIPITATION, 'VCTS $1');
  return standardText.match(GROUP) ?? [];
}

function concatLists<Item>(first: Item[] | null, second?: Item[] | null): Item[] | null {
  return second ? [...(first ?? []), ...second] : first;
}

/** A second, lower visibility is the minimum. */
function findMinVisibility(
  { visibility: prevailing }: Conditions,
  { visibility }: Partial<Conditions>
): Visibility | null {
  return prevailing && visibility && visibility.distanceM < prevailing.distanceM
    ? visibility
    : null;
}

/** The first value counts: a later one is from a second sensor, or in another unit. */
function addGroup(conditions: Conditions, group: Partial<Conditions>): Conditions {
  return {
    wind: conditions.wind ?? group.wind ?? null,
    visibility: conditions.visibility ?? group.visibility ?? null,
    minVisibility: conditions.minVisibility ?? findMinVisibility(conditions, group),
    runwayVisualRanges: concatLists(conditions.runwayVisualRanges, group.runwayVisualRanges),
    clouds: concatLists(conditions.clouds, group.clouds),
    noCloudCode: conditions.noCloudCode ?? group.noCloudCode ?? null,
    weather: concatLists(conditions.weather, group.weather),
    recentWeather: concatLists(conditions.recentWeather, group.recentWeather),
    windShears: concatLists(conditions.windShears, group.windShears),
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
  for (const group of splitGroups(text)) {
    if (GROUP_WITHOUT_WEATHER.test(group)) continue;
    const decodedGroup = decodeGroup(group);
    if (!decodedGroup) undecodedGroups.push(group);
    conditions = addGroup(conditions, decodedGroup ?? salvageCeiling(group));
  }
  return { conditions, undecodedGroups };
}
