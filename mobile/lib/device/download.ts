import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { freshCacheFolder } from './cache-folder'

/** Streams an address to disk, never through memory, and offers the file in the share sheet. */
export async function download(url: string, name: string): Promise<void> {
  const folder = freshCacheFolder('downloads')
  const file = await File.downloadFileAsync(url, new File(folder, name))
  await shareAsync(file.uri, { dialogTitle: name })
}
