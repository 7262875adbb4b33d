import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync, StorageAccessFramework } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { mapInSteps } from '@/aviation/steps';
import type { BackupDirectory, BackupFile } from '@/services/files/FileStore';
import { runSteps } from '@/services/longTask';

const JSON_MIME_TYPE = 'application/json';
const PROBE_FILE_NAME = 'flarepath-probe.json';
/** Android's provider for the phone's own storage and memory cards. */
const LOCAL_PROVIDER_PREFIX = 'content://com.android.externalstorage';

/** Holds the URI of the directory that the pilot chose on Android. */
function getChoiceFile(): File {
  return new File(Paths.document, 'backup-directory.txt');
}

function getChosenDirectory(): Directory | null {
  const choiceFile = getChoiceFile();
  const uri = choiceFile.exists ? choiceFile.textSync() : '';
  return uri === '' ? null : new Directory(uri);
}

function openDirectory(): Directory {
  const chosenDirectory = getChosenDirectory();
  if (chosenDirectory) {
    // Without this check, a revoked or deleted directory would list as empty.
    if (!chosenDirectory.exists)
      throw new Error(`Directory ${chosenDirectory.uri} is not accessible`);
    return chosenDirectory;
  }
  const defaultDirectory = new Directory(Paths.document, 'Backups');
  defaultDirectory.create({ idempotent: true });
  return defaultDirectory;
}

/**
 * `File.name` comes from the URI. Some Android document providers use opaque URIs, in which old
 * copies of a backup could never be found and deleted.
 */
function assertNamesAreReadable(directory: Directory): void {
  const probeFile = directory.createFile(PROBE_FILE_NAME, JSON_MIME_TYPE);
  const { name } = probeFile;
  probeFile.delete();
  if (!name.endsWith('.json')) throw new Error(`File ${PROBE_FILE_NAME} is listed as ${name}`);
}

/** `openFile` runs only for the few files that are used, since each `File` costs a native call. */
function createBackupFile(name: string, openFile: () => File): BackupFile {
  return { name, readText: async () => openFile().text(), delete: async () => openFile().delete() };
}

/**
 * `Directory.list` is synchronous, and on Android asks the provider about every file. Only the
 * legacy API lists off the JavaScript thread, and it refuses providers other than the local one.
 */
async function listFiles(directory: Directory): Promise<BackupFile[]> {
  if (directory.uri.startsWith('file:')) {
    const names = await readDirectoryAsync(directory.uri);
    return names.map((name) => createBackupFile(name, () => new File(directory, name)));
  }
  const uris = directory.uri.startsWith(LOCAL_PROVIDER_PREFIX)
    ? await StorageAccessFramework.readDirectoryAsync(directory.uri)
    : directory.list().map(({ uri }) => uri);
  return runSteps(
    mapInSteps(uris, (uri) => createBackupFile(Paths.basename(uri), () => new File(uri)))
  );
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

export function createBackupDirectory(): BackupDirectory {
  return {
    getLocation() {
      // On iOS, access to a picked directory ends with the process.
      if (Platform.OS === 'ios') return { kind: 'filesApp' };
      const name = getChosenDirectory()?.name;
      // A directory at the top of a volume is named `<volume>:<name>`.
      return name === undefined
        ? { kind: 'private' }
        : { kind: 'chosen', name: name.replace(/^[^:]*:/, '') };
    },
    async chooseLocation() {
      const directory = await pickDirectory();
      if (!directory) return false;
      assertNamesAreReadable(directory);
      getChoiceFile().write(directory.uri);
      return true;
    },
    listFiles: async () => listFiles(openDirectory()),
    async createFile(name, text) {
      const file = openDirectory().createFile(name, JSON_MIME_TYPE);
      try {
        file.write(text);
      } catch (error) {
        file.delete();
        throw error;
      }
    },
  };
}
