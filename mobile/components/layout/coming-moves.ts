import { router } from 'expo-router'
import { afterPaint } from '@/lib/device/after-paint'
import { createStore } from '@/lib/store'

const KINDS = [
  'navigate',
  'push',
  'replace',
  'dismissTo',
  'back',
  'setParams',
] as const

interface Move {
  kind: (typeof KINDS)[number]
  given: Array<unknown>
  make: () => void
}

/** What a tap has asked of the router, which hears of it after the next frame. Always empty on a phone. */
export const comingMoves = createStore<ReadonlyArray<Move>>([])

/** The path of the tab or other destination that is about to open. */
export function comingPath(): string | undefined {
  const move = comingMoves.get().findLast(({ kind }) => kind === 'navigate')
  return move && String(move.given[0]).split('?')[0]
}

/** In one task, so that they meet the router as they would have within the tap. */
function makeMoves(): void {
  const moves = comingMoves.get()
  comingMoves.set([])
  for (const { make } of moves) make()
}

/**
 * The router reads the address, redraws every navigator and writes the history before a browser
 * may paint. It has no hook ahead of that, so its methods are wrapped.
 */
export function paintTapsBeforeMoving(): void {
  for (const kind of KINDS) {
    const method = router[kind] as (...given: Array<unknown>) => void
    router[kind] = (...given: Array<unknown>): void => {
      const make = (): void => method(...given)
      const earlier = comingMoves.get()
      if (earlier.length === 0) {
        if (window.event?.type !== 'click') return make()
        afterPaint(makeMoves)
      }
      comingMoves.set([...earlier, { kind, given, make }])
    }
  }
}
