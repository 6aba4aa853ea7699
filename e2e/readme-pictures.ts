import { fileURLToPath } from 'node:url'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { useDemoOffice } from './support/demo-office'

// Not part of `npm test`: `npm run screenshots` runs it, and it rewrites docs/pictures.

const { browser, owner, client } = await useDemoOffice()
const GAP = 24
const THUMBNAILS_MS = 3000

async function picture(name, width, screens) {
  const shots = []
  for (const [as, path, language = 'en'] of screens) {
    const app = await browser.open({ as, path, width, language })
    await app.role('heading').first().waitFor()
    await app.loaded()
    await app.page.waitForTimeout(THUMBNAILS_MS)
    shots.push(await app.page.screenshot())
  }
  const { height } = await sharp(shots[0]).metadata()
  const canvas = {
    width: shots.length * (width + GAP) + GAP,
    height: height + 2 * GAP,
    channels: 3,
    background: '#d8e1ec',
  }
  const { size } = await sharp({ create: canvas })
    .composite(
      shots.map((input, index) => ({
        input,
        top: GAP,
        left: GAP + index * (width + GAP),
      })),
    )
    .png({ palette: true })
    .toFile(
      fileURLToPath(new URL(`../docs/pictures/${name}.png`, import.meta.url)),
    )
  expect(size).toBeLessThan(400_000)
}

test("the README's pictures", async () => {
  await picture('phone', 390, [
    [client, '/client'],
    [client, '/client/returns', 'tr'],
    [owner, '/office'],
    [owner, '/office/documents', 'tr'],
  ])
  await picture('board', 1280, [[owner, '/office/board']])
  await picture('returns', 1280, [[owner, '/office/returns']])
})
