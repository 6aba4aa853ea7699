import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { freshCacheFolder } from './cache-folder'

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
  const folder = freshCacheFolder('shared')
  const file = new File(folder, name.replace(/[/\\]/g, '-'))
  file.write(new Uint8Array(bytes))
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name })
}

/** A phone saves through its share sheet; a browser downloads. */
export function saveFile(contents: FileContents): Promise<void> {
  return shareFile(contents)
}

/** A browser without a share sheet copies it instead. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message })
}
