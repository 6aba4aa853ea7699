import { File } from 'expo-file-system'
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import type { LocalFile } from './local-file'

/** A decoded, upright photo. What it writes carries no location. */
export interface Photo {
  width: number
  height: number
  toJpeg: (name: string, width: number, quality: number) => Promise<LocalFile>
  close: () => void
}

export async function openPhoto({ uri }: LocalFile): Promise<Photo> {
  const loading = ImageManipulator.manipulate(uri)
  const image = await loading.renderAsync().finally(() => loading.release())
  return {
    width: image.width,
    height: image.height,
    async toJpeg(name, width, quality) {
      const resizing = ImageManipulator.manipulate(image).resize({ width })
      const resized = await resizing
        .renderAsync()
        .finally(() => resizing.release())
      const saved = await resized
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => resized.release())
      return {
        name,
        mime: 'image/jpeg',
        size: new File(saved.uri).size,
        uri: saved.uri,
      }
    },
    close: () => image.release(),
  }
}
