import { openBundledConnection } from '../../sqlite/openBundledConnection';

export async function hasAirspace(databasePath: string): Promise<boolean> {
  const rows = await openBundledConnection(databasePath).getAll('SELECT 1 FROM airspaces LIMIT 1');
  return rows.length > 0;
}
