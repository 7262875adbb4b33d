import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { createFileStore } from '@/adapters/files/createFileStore';
import { readText } from '@/services/files/readText';

const mockFiles = new Map<string, string>();
const mockDirectories = new Set<string>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class MockPath {
    uri: string;
    constructor(...parts: (string | { uri: string })[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get name() {
      return decodeURIComponent(this.uri).split('/').at(-1);
    }
  }
  class MockFile extends MockPath {
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return this.textSync().length;
    }
    create() {
      if (this.uri.startsWith('content:')) throw new Error('File.create does not work with SAF');
      mockFiles.set(this.uri, '');
    }
    write(text: string, { append = false } = {}) {
      mockFiles.set(this.uri, (append ? this.textSync() : '') + text);
    }
    textSync() {
      return mockFiles.get(this.uri)!;
    }
    async text() {
      return this.textSync();
    }
    delete() {
      mockFiles.delete(this.uri);
    }
    open() {
      const bytes = Buffer.from(this.textSync(), 'latin1');
      return {
        offset: 0,
        readBytes(length: number) {
          return bytes.subarray(this.offset, this.offset + length);
        },
        close() {},
      };
    }
  }
  class MockDirectory extends MockPath {
    static pickDirectoryAsync = jest.fn();
    get exists() {
      return mockDirectories.has(this.uri);
    }
    create({ intermediates = false } = {}) {
      if (intermediates) mockDirectories.add(this.uri.slice(0, this.uri.lastIndexOf('/')));
      mockDirectories.add(this.uri);
    }
    createFile(name: string) {
      const file = new MockFile(this, name);
      file.write('');
      return file;
    }
    list() {
      return [...mockFiles.keys()]
        .filter((uri) => uri.startsWith(`${this.uri}/`))
        .map((uri) => new MockFile(uri));
    }
    delete() {
      this.list().forEach((file) => file.delete());
    }
  }
  return {
    File: MockFile,
    Directory: MockDirectory,
    FileMode: { ReadOnly: 'r' },
    Paths: {
      cache: 'file:///cache',
      document: 'file:///documents',
      basename: (uri: string) => new MockPath(uri).name,
    },
  };
});
jest.mock('expo-file-system/legacy', () => {
  const listUris = (uri: string) =>
    [...mockFiles.keys()].filter((key) => key.startsWith(`${uri}/`));
  return {
    readDirectoryAsync: async (uri: string) =>
      listUris(uri).map((key) => key.slice(uri.length + 1)),
    StorageAccessFramework: {
      async readDirectoryAsync(uri: string) {
        if (!uri.startsWith('content://com.android.externalstorage')) throw new Error('No SAF URI');
        return listUris(uri);
      },
    },
  };
});

beforeEach(() => {
  jest.restoreAllMocks();
  mockFiles.clear();
  mockDirectories.clear();
});

describe('pickFiles', () => {
  async function pickFile(text = 'abcdef') {
    mockFiles.set('file:///cache/copy', text);
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ name: 'track.gpx', uri: 'file:///cache/copy', lastModified: 0 }],
    });
    return (await createFileStore().pickFiles({ allowsMultiple: true }))[0];
  }

  test('returns no file when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await createFileStore().pickFiles({ allowsMultiple: false })).toEqual([]);
  });

  test('returns the original name, with the size and text of the copy', async () => {
    const file = await pickFile();

    expect([file.name, file.sizeBytes, await readText(file)]).toEqual(['track.gpx', 6, 'abcdef']);
  });

  test('replaces a byte that is not UTF-8, and reads the rest', async () => {
    expect(await readText(await pickFile('Köln'))).toBe('K\uFFFDln');
  });

  test('reads a range of bytes', async () => {
    expect(Buffer.from(await (await pickFile()).readBytes(2, 3)).toString()).toBe('cde');
  });

  test('deletes the copy on release', async () => {
    (await pickFile()).release();

    expect(mockFiles.size).toBe(0);
  });
});

describe('shareFile', () => {
  const gpxFile = { name: 'flight.gpx', mimeType: 'application/gpx+xml', text: '<gpx/>' };

  test('shares a file URI with its extension and MIME type', async () => {
    await createFileStore().shareFile(gpxFile);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/1/flight.gpx', {
      mimeType: 'application/gpx+xml',
    });
    expect(mockFiles.get('file:///cache/shared/1/flight.gpx')).toBe('<gpx/>');
  });

  test('appends the parts of a large file', async () => {
    await createFileStore().shareFile({
      name: 'a.jsonl',
      mimeType: 'text/plain',
      writeParts: async (appendText) => ['1', '2'].forEach(appendText),
    });

    expect(mockFiles.get('file:///cache/shared/1/a.jsonl')).toBe('12');
  });

  test('deletes the previously shared file', async () => {
    await createFileStore().shareFile(gpxFile);
    await createFileStore().shareFile({ ...gpxFile, name: 'second.gpx' });

    expect([...mockFiles.keys()]).toEqual(['file:///cache/shared/1/second.gpx']);
  });

  test.each(['flight.gpx', 'a.jsonl'])(
    'shares a large file whole when %s is shared between its parts',
    async (name) => {
      const fileStore = createFileStore();

      await fileStore.shareFile({
        name: 'a.jsonl',
        mimeType: 'text/plain',
        async writeParts(appendText) {
          appendText('1');
          await fileStore.shareFile({ ...gpxFile, name });
          appendText('2');
        },
      });

      expect(mockFiles.get(jest.mocked(shareAsync).mock.lastCall![0])).toBe('12');
    }
  );

  test('keeps no partial file after a failed write', async () => {
    const sharing = createFileStore().shareFile({
      name: 'a.jsonl',
      mimeType: 'text/plain',
      async writeParts(appendText) {
        appendText('1');
        throw new Error('ENOSPC');
      },
    });

    await expect(sharing).rejects.toThrow('ENOSPC');
    expect([...mockFiles.keys()]).toEqual([]);
  });
});

describe('the backup directory on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  test('is in Documents, which Files shows', async () => {
    const { backupDirectory } = createFileStore();

    await backupDirectory.createFile('a.json', '{}');

    expect(backupDirectory.getLocation()).toEqual({ kind: 'filesApp' });
    expect(mockFiles.get('file:///documents/Backups/a.json')).toBe('{}');
  });

  test('lists, reads and deletes its files', async () => {
    const { backupDirectory } = createFileStore();
    await backupDirectory.createFile('a.json', '{}');

    const [file] = await backupDirectory.listFiles();

    expect([file.name, await file.readText()]).toEqual(['a.json', '{}']);
    await file.delete();
    expect(await backupDirectory.listFiles()).toEqual([]);
  });

  test('keeps no partial file after a failed write', async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, 'write').mockImplementation(function (this: File, text) {
      if (text !== '') throw new Error('No space left on device');
      write.call(this, text);
    });

    await expect(createFileStore().backupDirectory.createFile('a.json', '{}')).rejects.toThrow(
      'No space'
    );
    expect(mockFiles.size).toBe(0);
  });
});

describe('the backup directory on Android', () => {
  const TREE_URI = 'content://documents/tree/primary%3AFlights';

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    mockDirectories.add(TREE_URI);
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(new Directory(TREE_URI));
  });

  test('stays private when the user cancels the picker', async () => {
    jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });
    const { backupDirectory } = createFileStore();

    expect(await backupDirectory.chooseLocation()).toBe(false);
    expect(backupDirectory.getLocation()).toEqual({ kind: 'private' });
  });

  test('is the chosen one after a restart', async () => {
    await createFileStore().backupDirectory.chooseLocation();
    const { backupDirectory } = createFileStore();

    await backupDirectory.createFile('a.json', '{}');

    expect(backupDirectory.getLocation()).toEqual({ kind: 'chosen', name: 'Flights' });
    expect(new Directory(TREE_URI).list().map(({ name }) => name)).toEqual(['a.json']);
  });

  test.each([
    [
      'the local provider',
      'content://com.android.externalstorage.documents/tree/primary%3AFlights',
      0,
    ],
    ['another provider', TREE_URI, 1],
  ])('lists the files of %s (%s) with %i synchronous listings', async (_, uri, listingCount) => {
    mockDirectories.add(uri);
    jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue(new Directory(uri));
    const { backupDirectory } = createFileStore();
    await backupDirectory.chooseLocation();
    await backupDirectory.createFile('a.json', '{}');
    const list = jest.spyOn(Directory.prototype, 'list');

    const [file] = await backupDirectory.listFiles();

    expect([file.name, await file.readText()]).toEqual(['a.json', '{}']);
    expect(list).toHaveBeenCalledTimes(listingCount);
  });

  test('fails instead of listing nothing once access is revoked', async () => {
    const { backupDirectory } = createFileStore();
    await backupDirectory.chooseLocation();
    mockDirectories.delete(TREE_URI);

    await expect(backupDirectory.listFiles()).rejects.toThrow('not accessible');
  });

  test('refuses a provider whose URIs hide the file names', async () => {
    jest.spyOn(Directory.prototype, 'createFile').mockReturnValue(new File(TREE_URI, 'msf%3A42'));
    const { backupDirectory } = createFileStore();

    await expect(backupDirectory.chooseLocation()).rejects.toThrow('is listed as msf:42');
    expect(backupDirectory.getLocation()).toEqual({ kind: 'private' });
  });
});
