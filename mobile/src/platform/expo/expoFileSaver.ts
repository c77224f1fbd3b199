import { Directory } from 'expo-file-system';
import { z } from 'zod';
import type { FileSaver } from '../fileSaver';

/** The rejection of a cancelled picker, on iOS and on Android. */
const cancellationSchema = z.object({
  code: z.enum(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']),
});

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (cancellationSchema.safeParse(error).success) return null;
    throw error;
  }
}

/** File systems on phones ignore letter case, Unicode normalization form or both. */
function normalizeName(name: string): string {
  return name.normalize().toLowerCase();
}

/** Given an existing name, iOS throws, and Android can append its number after the extension. */
function findUnusedName(directory: Directory, fileName: string): string {
  const usedNames = new Set(directory.list().map((entry) => normalizeName(entry.name)));
  let candidate = fileName;
  for (let copyNumber = 2; usedNames.has(normalizeName(candidate)); copyNumber++) {
    candidate = fileName.replace(/(\.\w+)?$/, (extension) => ` (${copyNumber})${extension}`);
  }
  return candidate;
}

export function createExpoFileSaver(): FileSaver {
  return {
    async saveFile({ name, mimeType, content }) {
      const directory = await pickDirectory();
      if (!directory) return 'cancelled';
      // File.create refuses Android's content URIs.
      const file = directory.createFile(findUnusedName(directory, name), mimeType);
      try {
        await file.write(content);
      } catch (error) {
        file.delete();
        throw error;
      }
      return 'saved';
    },
  };
}
