import { router } from 'expo-router'
import { beforeEach, expect, test, vi } from 'vitest'
import { comingPath, paintTapsBeforeMoving } from './coming-moves'

const { heard, waiting } = vi.hoisted(() => ({
  heard: [] as Array<string>,
  waiting: [] as Array<() => void>,
}))
vi.mock('expo-router', () => ({
  router: {
    navigate: (href: string) => heard.push(href),
    back: () => heard.push('back'),
  },
}))
vi.mock('@/lib/device/after-paint', () => ({
  afterPaint: (work: () => void) => waiting.push(work),
}))

paintTapsBeforeMoving()

function during(type: string, work: () => void): void {
  vi.stubGlobal('window', { event: { type } })
  work()
}

beforeEach(() => {
  heard.length = 0
})

test('a move that no tap made goes at once', () => {
  during('message', () => router.back())
  expect(heard).toEqual(['back'])
})

test("a tap's move waits for the paint, and a later one does not overtake it", () => {
  during('click', () => router.navigate('/office/returns?type=vat'))
  during('message', () => router.back())
  expect(heard).toEqual([])
  expect(comingPath()).toBe('/office/returns')

  expect(waiting).toHaveLength(1)
  waiting.pop()?.()
  expect(heard).toEqual(['/office/returns?type=vat', 'back'])
  expect(comingPath()).toBeUndefined()
})
