import { File, Paths } from 'expo-file-system';

/** The place for a file that is handed to another app, which shows its name. An earlier one of that name is deleted. */
export function cacheFile(name: string): File {
  const file = new File(Paths.cache, name);
  if (file.exists) file.delete();
  return file;
}
