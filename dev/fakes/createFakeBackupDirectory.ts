import type { BackupDirectory, BackupLocation } from '@/services/files/FileStore';

export type BackupFault = 'diskFull' | 'revoked';

export type FakeBackupDirectory = BackupDirectory & {
  /** `diskFull` leaves half a file behind, and `revoked` fails every access. */
  setFault(fault: BackupFault | null): void;
  setLocation(location: BackupLocation): void;
};

/** Where the fake keeps its files. */
export type TextFiles = {
  listNames(): Promise<string[]>;
  read(name: string): Promise<string>;
  write(name: string, text: string): Promise<void>;
  delete(name: string): Promise<void>;
  clear(): Promise<void>;
};

export function createFakeBackupDirectory(textFiles: TextFiles): FakeBackupDirectory {
  let location: BackupLocation = { kind: 'private' };
  let fault: BackupFault | null = null;

  function assertAccess(): void {
    if (fault === 'revoked') throw new Error('Permission for the backup directory was revoked');
  }

  return {
    getLocation: () => location,
    async chooseLocation() {
      location = { kind: 'chosen', name: 'Documents/Flarepath' };
      fault = null;
      await textFiles.clear();
      return true;
    },
    async listFiles() {
      assertAccess();
      return (await textFiles.listNames()).map((name) => ({
        name,
        readText: () => textFiles.read(name),
        delete: () => textFiles.delete(name),
      }));
    },
    async createFile(name, text) {
      assertAccess();
      if ((await textFiles.listNames()).includes(name)) throw new Error(`File ${name} exists`);
      await textFiles.write(name, fault === 'diskFull' ? text.slice(0, text.length / 2) : text);
      if (fault === 'diskFull') throw new Error('No space left on device');
    },
    setFault(newFault) {
      fault = newFault;
    },
    setLocation(newLocation) {
      location = newLocation;
    },
  };
}
