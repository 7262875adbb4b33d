import { createTileSource } from '@/adapters/tiles/createTileSource';
import { OFM_AERO_TILES, STREET_TILES } from '@/services/tiles/tileSets';

const ROOT = 'file:///cache/tiles';
const PNG_HEADER = [0x89, 0x50];
const JPEG_HEADER = [0xff, 0xd8];
const HTML_HEADER = [0x3c, 0x21];

const mockFiles = new Map<string, { size: number; lastModified: number; header: number[] }>();

jest.mock('expo-file-system', () => {
  const join = (...parts: (string | { uri: string })[]) =>
    parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  const listUrisBelow = (uri: string) =>
    [...mockFiles.keys()].filter((key) => key.startsWith(`${uri}/`));

  class File {
    uri: string;
    size: number;
    lastModified: number;
    constructor(uri: string) {
      this.uri = uri;
      this.size = mockFiles.get(uri)!.size;
      this.lastModified = mockFiles.get(uri)!.lastModified;
    }
    bytesSync = () => Uint8Array.from(mockFiles.get(this.uri)!.header);
    delete = () => mockFiles.delete(this.uri);
  }

  class Directory {
    uri: string;
    name: string;
    constructor(parentUri: string, name: string) {
      this.uri = join(parentUri, name);
      this.name = name;
    }
    get exists() {
      return listUrisBelow(this.uri).length > 0;
    }
    delete = () => listUrisBelow(this.uri).forEach((uri) => mockFiles.delete(uri));
    list() {
      const names = listUrisBelow(this.uri).map((uri) => uri.slice(this.uri.length).split('/')[1]);
      return [...new Set(names)].map((name): File | Directory =>
        mockFiles.has(join(this, name)) ? new File(join(this, name)) : new Directory(this.uri, name)
      );
    }
  }

  return { File, Directory, Paths: { cache: 'file:///cache', join } };
});

function storeTile(path: string, { size = 1000, lastModified = 1, header = PNG_HEADER } = {}) {
  mockFiles.set(`${ROOT}/${path}`, { size, lastModified, header });
}

const listTiles = () => [...mockFiles.keys()].map((uri) => uri.slice(ROOT.length + 1));

beforeEach(() => mockFiles.clear());

describe('createTileSource', () => {
  it('gives each cache its own directory', () => {
    expect(createTileSource().getAddress(OFM_AERO_TILES, 'ofm-aero-2027-01-21')).toEqual({
      urlTemplate: OFM_AERO_TILES.urlTemplate,
      cacheDirectory: `${ROOT}/ofm-aero-2027-01-21`,
    });
  });

  it('takes the street tile server from the environment', () => {
    const urlTemplate = 'https://tiles.example/{z}/{x}/{y}.png';
    process.env.EXPO_PUBLIC_STREET_TILE_URL = urlTemplate;
    const source = createTileSource();
    delete process.env.EXPO_PUBLIC_STREET_TILE_URL;
    expect(source.getAddress(STREET_TILES, 'street').urlTemplate).toBe(urlTemplate);
  });

  it('reports a size of 0 before any tile is cached', async () => {
    expect(await createTileSource().getCacheSizeBytes()).toBe(0);
  });

  it('sums the size of all caches', async () => {
    storeTile('street/10/1/1', { size: 1500 });
    storeTile('chart/9/4/2', { size: 700 });
    expect(await createTileSource().getCacheSizeBytes()).toBe(2200);
  });

  it('evicts the oldest tiles above the limit', async () => {
    storeTile('street/10/1/1', { lastModified: 3 });
    storeTile('street/10/1/2', { lastModified: 1 });
    storeTile('street/11/2/2', { lastModified: 2 });
    await createTileSource().pruneCache(['street'], 2000);
    expect(listTiles()).toEqual(['street/10/1/1', 'street/11/2/2']);
  });

  it('deletes the cache of an expired chart', async () => {
    storeTile('chart-old/9/1/1');
    storeTile('chart-new/9/1/1');
    await createTileSource().pruneCache(['chart-new'], Infinity);
    expect(listTiles()).toEqual(['chart-new/9/1/1']);
  });

  it('deletes error bodies and empty files, and keeps images', async () => {
    storeTile('street/9/1/1', { header: HTML_HEADER });
    storeTile('street/9/1/2', { header: [], size: 0 });
    storeTile('street/9/1/3', { header: JPEG_HEADER });
    await createTileSource().pruneCache(['street'], Infinity);
    expect(listTiles()).toEqual(['street/9/1/3']);
  });

  it('clears every cache', async () => {
    storeTile('street/10/1/1');
    storeTile('chart/9/4/2');
    await createTileSource().clearCache();
    expect(listTiles()).toEqual([]);
  });
});
