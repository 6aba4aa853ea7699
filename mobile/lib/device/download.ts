import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Streams an address to disk, never through memory, and offers the file in the share sheet. */
export async function download(url: string, name: string): Promise<void> {
  // Only the latest download stays on the phone.
  const folder = new Directory(Paths.cache, 'downloads')
  if (folder.exists) folder.delete()
  folder.create()
  const file = await File.downloadFileAsync(url, new File(folder, name))
  await shareAsync(file.uri, { dialogTitle: name })
}
