import { Directory, Paths } from 'expo-file-system'

/** Emptied first, so that only the latest file stays on the phone. */
export function freshCacheFolder(name: string): Directory {
  const folder = new Directory(Paths.cache, name)
  if (folder.exists) folder.delete()
  folder.create()
  return folder
}
