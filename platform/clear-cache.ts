import { File, Paths } from 'expo-file-system';

/** Removes the exports and reports that were handed to other apps, and the picker's copies of imported files. */
export async function clearCachedFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) if (entry instanceof File || entry.name === 'DocumentPicker') entry.delete();
}
