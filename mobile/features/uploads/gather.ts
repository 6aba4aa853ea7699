import { recoverPhotos } from '@/lib/device/pick-photos'
import { secureStore } from '@/lib/device/secure-store'
import { pickFrom } from './pick-from'
import type { Ledger } from './queue/ledger'
import type { Target } from './queue/upload'
import type { Denied, Keep, Source } from './pick-from'

const PICKING_FOR = 'picking-for'

interface Purpose {
  account: string
  target: Target
}

/** Notes what the photos are for, since Android may close the app to make room for the camera. */
export function gather(
  source: Source,
  purpose: Purpose,
  keep: Keep,
): Promise<Denied | undefined> {
  if (source === 'files') return pickFrom(source, keep)
  secureStore.set(PICKING_FOR, JSON.stringify(purpose))
  return pickFrom(source, keep).finally(() =>
    secureStore.set(PICKING_FOR, null),
  )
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
