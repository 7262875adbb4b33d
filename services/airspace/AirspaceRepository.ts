import { compareByFloor } from '@/aviation/airspace/limits';
import { containsPosition, unwrapBounds } from '@/aviation/airspace/rings';
import { toRadians } from '@/aviation/angles';
import { getBoundsAround } from '@/aviation/geodesy';
import {
  type Airspace,
  AIRSPACE_KINDS,
  type AirspaceKind,
  type AirspaceSource,
} from '@/types/airspace';
import type { GeoBounds, LatLon } from '@/types/geo';

import { createEmitter, type Unsubscribe } from '../createEmitter';
import { type AirspaceRow, toAirspace } from './airspaceRows';
import { type NewAirspaceSource, writeAirspaceSource } from './writeAirspaceSource';
import type { SqlDatabase, SqlExecutor } from '../database/SqlDatabase';
import type { ProgressListener } from '../longTask';

const COVERAGE_RADIUS_NM = 60;
/** The bounds of a larger airspace, such as a FIR, reach far into countries without data. */
const MAX_SMALL_EXTENT_DEG = 1;
/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

/** Takes south, west, north and east as ?1 to ?4. Either side may continue beyond ±180°. */
const OVERLAP_CONDITION = `
  south <= ?3 AND north >= ?1 AND (
    (west <= ?4 AND east >= ?2) OR
    (west <= ?4 + 360 AND east >= ?2 + 360) OR
    (west <= ?4 - 360 AND east >= ?2 - 360)
  )`;

/** ?8 lists the kinds. It also passes every `other` row that `toAirspace` may read as `reserved`. */
const KIND_CONDITION = `(
  instr(?8, kind) > 0 OR (kind = 'other' AND (name GLOB '*T[RS]A*' OR name GLOB '*CBA*'))
)`;

/** ?5 and ?6 are the centre, and ?7 scales longitudes to the length of latitudes. */
const NEAREST_AIRSPACES_QUERY = `
  SELECT * FROM airspaces JOIN (
    SELECT id, max(0, south - ?5, ?5 - north, ?7 * max(west - ?6, ?6 - east)) AS distanceDeg
    FROM airspaces
    WHERE ${OVERLAP_CONDITION} AND ${KIND_CONDITION}
    ORDER BY distanceDeg LIMIT ?9
  ) USING (id)`;

type SearchOptions = { kinds?: readonly AirspaceKind[]; limit?: number };
type SaveOptions = { replacedSourceId?: number; onProgress?: ProgressListener };

/** Reads the bundled and the imported airspace as one, and writes the imported. */
export type AirspaceRepository = {
  listSources(): Promise<AirspaceSource[]>;
  /** Finds airspaces whose bounds overlap `bounds`, nearest to the centre first. */
  findInBounds(bounds: GeoBounds, options?: SearchOptions): Promise<Airspace[]>;
  /** Lowest first. */
  findAtPosition(position: LatLon): Promise<Airspace[]>;
  isCovered(position: LatLon): Promise<boolean>;
  /** All or nothing. It also replaces an imported source of the same name. */
  saveSource(source: NewAirspaceSource, options?: SaveOptions): Promise<void>;
  removeSource(sourceId: number): Promise<void>;
  /** Calls `listener` after each change. */
  subscribe(listener: () => void): Unsubscribe;
};

type Databases = { aviationDatabase: SqlDatabase; userDatabase: SqlDatabase };

function toBoundsParameters(bounds: GeoBounds): number[] {
  const { south, west, north, east } = unwrapBounds(bounds);
  return [south, west, north, east];
}

async function deleteSources(
  transaction: SqlExecutor,
  sourceId: number | null,
  name: string | null
): Promise<void> {
  await transaction.run(
    'DELETE FROM airspaces WHERE sourceId IN (SELECT id FROM airspaceSources WHERE id = ? OR name = ?)',
    [sourceId, name]
  );
  await transaction.run('DELETE FROM airspaceSources WHERE id = ? OR name = ?', [sourceId, name]);
}

export function createAirspaceRepository(databases: Databases): AirspaceRepository {
  const { aviationDatabase, userDatabase } = databases;
  const changes = createEmitter();

  async function queryBothDatabases<Row>(
    sql: string,
    parameters?: (string | number)[]
  ): Promise<(Row & Pick<AirspaceSource, 'origin'>)[]> {
    const [importedRows, bundledRows] = await Promise.all([
      userDatabase.getAll<Row>(sql, parameters),
      aviationDatabase.getAll<Row>(sql, parameters),
    ]);
    return [
      ...importedRows.map((row) => ({ ...row, origin: 'imported' as const })),
      ...bundledRows.map((row) => ({ ...row, origin: 'bundled' as const })),
    ];
  }

  async function findInBounds(
    bounds: GeoBounds,
    { kinds = AIRSPACE_KINDS, limit }: SearchOptions = {}
  ): Promise<Airspace[]> {
    const [south, west, north, east] = toBoundsParameters(bounds);
    const centerLat = (south + north) / 2;
    const center = [centerLat, (west + east) / 2, Math.cos(toRadians(centerLat))];
    const rows = await queryBothDatabases<AirspaceRow & { distanceDeg: number }>(
      NEAREST_AIRSPACES_QUERY,
      [south, west, north, east, ...center, kinds.join(), limit ?? NO_LIMIT]
    );
    return rows
      .sort((first, second) => first.distanceDeg - second.distanceDeg)
      .slice(0, limit)
      .map((row) => toAirspace(row, row.origin))
      .filter(({ kind }) => kinds.includes(kind));
  }

  async function findAtPosition(position: LatLon): Promise<Airspace[]> {
    const { lat, lon } = position;
    const airspaces = await findInBounds({ south: lat, west: lon, north: lat, east: lon });
    return airspaces
      .filter((airspace) => containsPosition(airspace, position))
      .sort(compareByFloor);
  }

  async function hasSmallAirspaceInBounds(bounds: GeoBounds): Promise<boolean> {
    const sql = `SELECT 1 FROM airspaces WHERE ${OVERLAP_CONDITION}
      AND north - south <= ?5 AND east - west <= ?5 LIMIT 1`;
    const parameters = [...toBoundsParameters(bounds), MAX_SMALL_EXTENT_DEG];
    return (await queryBothDatabases(sql, parameters)).length > 0;
  }

  return {
    listSources: () =>
      queryBothDatabases<Omit<AirspaceSource, 'origin'>>(
        'SELECT * FROM airspaceSources ORDER BY name COLLATE NOCASE'
      ),

    findInBounds,

    findAtPosition,

    // Files do not state their coverage. Airspace on one side only is what a border looks like, so
    // all four quadrants must have some, unless the position is within an airspace.
    async isCovered({ lat, lon }) {
      const { south, west, north, east } = getBoundsAround({ lat, lon }, COVERAGE_RADIUS_NM);
      const quadrants = [
        { south, west, north: lat, east: lon },
        { south, west: lon, north: lat, east },
        { south: lat, west, north, east: lon },
        { south: lat, west: lon, north, east },
      ];
      const isSurrounded = (await Promise.all(quadrants.map(hasSmallAirspaceInBounds))).every(
        Boolean
      );
      return isSurrounded || (await findAtPosition({ lat, lon })).length > 0;
    },

    async saveSource(source, { replacedSourceId, onProgress } = {}) {
      await userDatabase.runTransaction(async (transaction) => {
        await deleteSources(transaction, replacedSourceId ?? null, source.name);
        await writeAirspaceSource(transaction, source, onProgress);
      });
      changes.emit();
    },

    async removeSource(sourceId) {
      await userDatabase.runTransaction((transaction) =>
        deleteSources(transaction, sourceId, null)
      );
      changes.emit();
    },

    subscribe: changes.subscribe,
  };
}
