import type { AppPage } from './app-page'

interface Insets {
  top: number
  right: number
  bottom: number
  left: number
}

/**
 * Runs in the page, and names the text of the screen or sheet on top that cannot
 * be read: out of its box, broken within a word, or under the system's bars.
 */
function findHiddenText(insets: Insets): Array<string> {
  const SLACK = 2
  const LONGEST_WORD = 13
  const top = [...document.querySelectorAll('#root, [aria-modal="true"]')].at(
    -1,
  )!
  const faults = new Set<string>()

  function rectsOf(node: Node, from: number, to: number): Array<DOMRect> {
    const range = document.createRange()
    range.setStart(node, from)
    range.setEnd(node, to)
    return [...range.getClientRects()]
  }

  function breaksAWord(node: Text): boolean {
    return [...node.data.matchAll(/(?<!\S)[\p{L}\d₺][\p{L}\d.,/]*/gu)].some(
      ({ 0: word, index }) =>
        word.length <= LONGEST_WORD &&
        new Set(rectsOf(node, index, index + word.length).map(({ y }) => y))
          .size > 1,
    )
  }

  /** Follows the text outwards. What a scroll view holds can be brought to any part of that view. */
  function faultOfPlace(text: HTMLElement): string | undefined {
    let {
      top: y0,
      bottom: y1,
      left: x0,
      right: x1,
    } = text.getBoundingClientRect()
    for (let box = text.parentElement; box; box = box.parentElement) {
      const edge = box.getBoundingClientRect()
      const { overflowX, overflowY, display } = getComputedStyle(box)
      if (display === 'contents' || display === 'inline') continue
      if (/auto|scroll/.test(overflowY)) [y0, y1] = [edge.top, edge.bottom]
      if (/auto|scroll/.test(overflowX)) [x0, x1] = [edge.left, edge.right]
      // Lists and sheets place their content by hand, inside boxes of no size.
      if (edge.width === 0 || edge.height === 0) continue
      const spill = Math.max(
        edge.top - y0,
        y1 - edge.bottom,
        edge.left - x0,
        x1 - edge.right,
      )
      const isDrawn =
        overflowX === 'hidden' ||
        getComputedStyle(box).borderTopWidth !== '0px' ||
        box.role !== null
      if (spill > SLACK && isDrawn) return 'leaves its box'
    }
    const under = Math.max(
      insets.top - y0,
      insets.left - x0,
      y1 - (innerHeight - insets.bottom),
      x1 - (innerWidth - insets.right),
    )
    return under > SLACK ? 'is outside the safe area' : undefined
  }

  const walker = document.createTreeWalker(top, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const node = walker.currentNode as Text
    const text = node.parentElement!
    if (!node.data.trim() || !text.checkVisibility()) continue
    // Icons are glyphs, and a PDF has a layer of unseen text.
    if (text.closest('[aria-hidden="true"], .textLayer')) continue
    const fault = breaksAWord(node) ? 'breaks a word' : faultOfPlace(text)
    if (fault) faults.add(`"${node.data.slice(0, 40)}" ${fault}`)
  }
  return [...faults]
}

/** A status bar and a home bar, or on its side a notch. */
export const UPRIGHT = { top: 47, right: 0, bottom: 34, left: 0 }
export const SIDEWAYS = { top: 0, right: 47, bottom: 21, left: 47 }

/** Enlarges the browser's font size and sets safe areas, from the next load on. Gives a check of what is on screen. */
export async function withLargeTextAndInsets(
  { page }: AppPage,
  insets: Insets,
  textScale = 2,
): Promise<() => Promise<Array<string>>> {
  const device = await page.context().newCDPSession(page)
  await device.send('Page.setFontSizes', {
    fontSizes: { standard: 16 * textScale },
  })
  await device.send('Emulation.setSafeAreaInsetsOverride', { insets })
  return () => page.evaluate(findHiddenText, insets)
}
