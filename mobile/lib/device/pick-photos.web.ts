import { pickFiles } from './pick-files'
import type { LocalFile } from './local-file'
import type { Picked } from './pick-photos'

// A browser opens a chooser only in answer to a tap.
export const cameraReopens = false

export function takePhoto(): Promise<Picked> {
  return pickFiles({ types: ['image/*'], capture: true })
}

export function pickPhotos(): Promise<Picked> {
  return pickFiles({ types: ['image/*', '.heic'], multiple: true })
}

export function recoverPhotos(): Promise<Array<LocalFile>> {
  return Promise.resolve([])
}
