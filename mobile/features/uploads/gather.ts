import { dayAt, timeAt } from '@portal/domain/days'
import { pickFiles } from '@/lib/device/pick-files'
import {
  cameraReopens,
  pickPhotos,
  recoverPhotos,
  takePhoto,
} from '@/lib/device/pick-photos'
import { secureStore } from '@/lib/device/secure-store'
import type { LocalFile } from '@/lib/device/local-file'
import type { Ledger } from './queue/ledger'
import type { Target } from './queue/upload'

export type Source = 'camera' | 'gallery' | 'files'

const ACCEPTED = [
  'application/pdf',
  'image/jpeg',
  'image/png',
  'image/heic',
  'image/heif',
  '.heic',
]
const PICKING_FOR = 'picking-for'

interface Purpose {
  account: string
  target: Target
}

/** `2027-01-28 14.30.05`, for a file that has no name worth keeping. */
export function timestampName(now = new Date()): string {
  const seconds = String(now.getSeconds()).padStart(2, '0')
  return `${dayAt(now)} ${timeAt(now).replace(':', '.')}.${seconds}`
}

/** Resolves to false if they could not all be stored. */
type Keep = (
  files: Array<LocalFile>,
  kind: 'photo' | 'file',
) => Promise<boolean>

/** Each photo is stored before the camera opens for the next. */
async function photograph(keep: Keep): Promise<'denied' | undefined> {
  for (;;) {
    const picked = await takePhoto()
    if (picked === 'denied') return picked
    const stored = await keep(
      picked.map((photo) => ({ ...photo, name: `${timestampName()}.jpg` })),
      'photo',
    )
    if (!cameraReopens || picked.length === 0 || !stored) return
  }
}

/** Opens a source and hands over what the user chose. */
export async function gather(
  source: Source,
  purpose: Purpose,
  keep: Keep,
): Promise<'denied' | undefined> {
  if (source === 'files') {
    await keep(await pickFiles({ types: ACCEPTED, multiple: true }), 'file')
    return
  }
  secureStore.set(PICKING_FOR, JSON.stringify(purpose))
  try {
    if (source === 'camera') return await photograph(keep)
    const picked = await pickPhotos()
    if (picked === 'denied') return picked
    await keep(picked, 'photo')
  } finally {
    secureStore.set(PICKING_FOR, null)
  }
}

/** Keeps the photo that was being taken when the system closed the app. */
export async function recoverInterruptedPhotos(
  ledger: Ledger,
  account: string,
): Promise<void> {
  const purpose = JSON.parse(
    secureStore.get(PICKING_FOR) ?? 'null',
  ) as Purpose | null
  if (purpose?.account !== account) return
  for (const photo of await recoverPhotos())
    await ledger.add(photo, purpose.target, 'photo')
  secureStore.set(PICKING_FOR, null)
}
