import { dayAt, timeAt } from '@portal/domain/days'
import { pickFiles } from '@/lib/device/pick-files'
import { cameraReopens, pickPhotos, takePhoto } from '@/lib/device/pick-photos'
import type { LocalFile } from '@/lib/device/local-file'

export type Source = 'camera' | 'gallery' | 'files'

const ACCEPTED = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
  '.heic',
]

/** `2027-01-28 14.30.05`, for a file that has no name worth keeping. */
export function timestampName(now = new Date()): string {
  const seconds = String(now.getSeconds()).padStart(2, '0')
  return `${dayAt(now)} ${timeAt(now).replace(':', '.')}.${seconds}`
}

/** A source that needs a permission, and was refused it. */
export type Denied = Exclude<Source, 'files'>

/** Resolves to false if the camera should not open again. */
export type Keep = (
  files: Array<LocalFile>,
  kind: 'photo' | 'file',
) => Promise<boolean>

/** Each photo is stored before the camera opens for the next. */
async function photograph(keep: Keep): Promise<Denied | undefined> {
  for (;;) {
    const picked = await takePhoto()
    if (picked === 'denied') return 'camera'
    const stored = await keep(
      picked.map((photo) => ({ ...photo, name: `${timestampName()}.jpg` })),
      'photo',
    )
    if (!cameraReopens || picked.length === 0 || !stored) return
  }
}

/** Opens a source and hands over what the user chose. */
export async function pickFrom(
  source: Source,
  keep: Keep,
): Promise<Denied | undefined> {
  if (source === 'camera') return photograph(keep)
  const picked = await (source === 'gallery'
    ? pickPhotos()
    : pickFiles({ types: ACCEPTED, multiple: true }))
  if (picked === 'denied') return 'gallery'
  await keep(picked, source === 'gallery' ? 'photo' : 'file')
}
