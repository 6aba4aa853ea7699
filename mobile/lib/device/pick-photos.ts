import { File } from 'expo-file-system'
import * as ImagePicker from 'expo-image-picker'
import type { LocalFile } from './local-file'

/** No files when the user backs out. */
export type Picked = Array<LocalFile> | 'denied'

/** Whether the camera can be opened again without a tap. */
export const cameraReopens = true as boolean

function filesOf({ assets }: ImagePicker.ImagePickerResult): Array<LocalFile> {
  return (assets ?? []).map(({ uri, fileName, mimeType }) => {
    const { name, size } = new File(uri)
    return { uri, size, name: fileName ?? name, mime: mimeType ?? 'image/jpeg' }
  })
}

export async function takePhoto(): Promise<Picked> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync()
  if (!granted) return 'denied'
  return filesOf(
    await ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 0.9 }),
  )
}

/** The system's picker normally needs no permission, so none is asked for beforehand. */
export async function pickPhotos(): Promise<Picked> {
  try {
    return filesOf(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    )
  } catch (error) {
    if (/PERMISSION/.test((error as { code?: string }).code ?? ''))
      return 'denied'
    throw error
  }
}

/** What was picked while Android had closed the app to make room for the camera. */
export async function recoverPhotos(): Promise<Array<LocalFile>> {
  const result = await ImagePicker.getPendingResultAsync()
  return result && 'assets' in result ? filesOf(result) : []
}
