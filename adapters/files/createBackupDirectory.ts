import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { BackupDirectory } from '@/services/files/FileStore';

const JSON_MIME_TYPE = 'application/json';
const PROBE_FILE_NAME = 'flarepath-probe.json';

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
    listFiles: async () =>
      openDirectory()
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          name: file.name,
          readText: () => file.text(),
          delete: async () => file.delete(),
        })),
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
