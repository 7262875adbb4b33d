import path from 'node:path';

export const DATA_DIRECTORY = path.resolve(__dirname, '../../assets/data');
export const BUNDLED_DATABASE_PATH = path.join(DATA_DIRECTORY, 'aviation.db');
