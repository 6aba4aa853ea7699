import { colors } from '@/lib/theme/tokens'
import { fromBlob } from './local-file'
import type { LocalFile } from './local-file'
import type { Photo } from './photo-codec'

// expo-image-manipulator resizes in script on the web, which would freeze the page.
export async function openPhoto(file: LocalFile): Promise<Photo> {
  const image = await createImageBitmap(file.blob!)
  return {
    width: image.width,
    height: image.height,
    async toJpeg(name, width, quality) {
      const height = Math.max(
        1,
        Math.round((image.height * width) / image.width),
      )
      const canvas = new OffscreenCanvas(width, height)
      const context = canvas.getContext('2d')!
      // JPEG would turn a transparent ground black.
      context.fillStyle = colors.paper
      context.fillRect(0, 0, width, height)
      context.imageSmoothingQuality = 'high'
      context.drawImage(image, 0, 0, width, height)
      return fromBlob(
        await canvas.convertToBlob({ type: 'image/jpeg', quality }),
        name,
      )
    },
    close: () => image.close(),
  }
}
