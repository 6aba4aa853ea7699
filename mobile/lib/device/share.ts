import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

export interface FileContents {
  name: string
  mime: string
  bytes: ArrayBuffer
}

export async function shareFile({
  name,
  mime,
  bytes,
}: FileContents): Promise<void> {
  // Only the latest shared file stays on the phone.
  const folder = new Directory(Paths.cache, 'shared')
  if (folder.exists) folder.delete()
  folder.create()
  const file = new File(folder, name.replace(/[/\\]/g, '-'))
  file.write(new Uint8Array(bytes))
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name })
}

/** A phone saves through its share sheet; a browser downloads. */
export function saveFile(contents: FileContents): Promise<void> {
  return shareFile(contents)
}

/** `copied` where there is no share sheet, so that the caller can say so. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  await Share.share({ message })
  return 'shared'
}
