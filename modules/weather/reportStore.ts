import { createStore, type StoreApi } from 'zustand';

import { MS_PER_MINUTE } from '@/constants/time';
import { createStoreContext } from '@/providers/createStoreContext';
import type { SqlDatabase } from '@/services/database/SqlDatabase';
import type { Services } from '@/services/Services';
import { cacheReport, listCachedReports } from '@/services/weather/reportCache';
import {
  REPORT_KINDS,
  type ReportKind,
  type WeatherReport,
} from '@/services/weather/WeatherSource';
import type { EpochMs } from '@/types/time';

export type RefreshStatus = 'loading' | 'updated' | 'offline' | 'failed';

const REFRESH_INTERVALS_MS: Record<RefreshStatus, number> = {
  loading: Infinity,
  updated: 5 * MS_PER_MINUTE,
  failed: MS_PER_MINUTE,
  offline: 0,
};

export type StationReports = Record<ReportKind, WeatherReport | null> & {
  status: RefreshStatus;
  requestedAt: EpochMs;
};

export const UNLOADED_STATION: StationReports = {
  METAR: null,
  TAF: null,
  status: 'loading',
  requestedAt: 0,
};

export type ReportState = {
  stations: Partial<Record<string, StationReports>>;
  /** Shows the cached reports, then requests new ones. Never rejects. */
  refreshStation(ident: string): Promise<void>;
  refreshStationIfDue(ident: string): void;
};

export function createReportStore(
  { weather, network, clock }: Pick<Services, 'weather' | 'network' | 'clock'>,
  database: SqlDatabase
): StoreApi<ReportState> {
  const pendingRefreshes = new Map<string, Promise<void>>();

  return createStore<ReportState>()((set, get) => {
    function updateStation(ident: string, changes: Partial<StationReports>): void {
      set(({ stations }) => ({
        stations: { ...stations, [ident]: { ...UNLOADED_STATION, ...stations[ident], ...changes } },
      }));
    }

    function showUnlessOlder(report: WeatherReport): void {
      const shownReport = get().stations[report.ident]?.[report.kind];
      if (shownReport && shownReport.issuedAt > report.issuedAt) return;
      updateStation(report.ident, { [report.kind]: report });
    }

    async function fetchReport(ident: string, kind: ReportKind): Promise<void> {
      const issuedReport = await weather.get(ident, kind);
      if (!issuedReport) return;
      const report = { ...issuedReport, ident, kind, fetchedAt: clock.now() };
      showUnlessOlder(report);
      // A full disk must not hide a report that has arrived.
      await cacheReport(database, report).catch(() => undefined);
    }

    async function loadReports(ident: string): Promise<void> {
      if (!get().stations[ident]) {
        const cachedReports = await listCachedReports(database, ident).catch(() => []);
        cachedReports.forEach(showUnlessOlder);
      }
      if (!network.isOnline()) return updateStation(ident, { status: 'offline' });

      updateStation(ident, { requestedAt: clock.now() });
      const results = await Promise.allSettled(
        REPORT_KINDS.map((kind) => fetchReport(ident, kind))
      );
      const hasFailed = results.some(({ status }) => status === 'rejected');
      updateStation(ident, { status: hasFailed ? 'failed' : 'updated' });
    }

    function refreshStation(ident: string): Promise<void> {
      const refresh =
        pendingRefreshes.get(ident) ??
        loadReports(ident).finally(() => pendingRefreshes.delete(ident));
      pendingRefreshes.set(ident, refresh);
      return refresh;
    }

    function refreshStationIfDue(ident: string): void {
      const station = get().stations[ident];
      const isDue =
        !station ||
        Math.abs(clock.now() - station.requestedAt) >= REFRESH_INTERVALS_MS[station.status];
      if (isDue) void refreshStation(ident);
    }

    return { stations: {}, refreshStation, refreshStationIfDue };
  });
}

export const { StoreProvider: ReportStoreProvider, useSelector: useReports } =
  createStoreContext<ReportState>('WeatherReports');
