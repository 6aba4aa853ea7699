import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { dirname } from 'node:path'
import { gunzipSync } from 'node:zlib'
import sharp from 'sharp'
import Tesseract from 'tesseract.js'
import type { Sharp } from 'sharp'

const SIDE = 2000
const BACKGROUND_BLUR = 25

const dataFile = (language: string): string =>
  createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  )

/**
 * Turkish has no `%`, so English is loaded beside it. The library reads from one
 * folder only, and from the internet if given none: the second file is handed in.
 */
async function startEngine(): Promise<Tesseract.Worker> {
  const engine = await Tesseract.createWorker('tur', Tesseract.OEM.LSTM_ONLY, {
    langPath: dirname(dataFile('tur')),
    cacheMethod: 'none',
  })
  const english = gunzipSync(await readFile(dataFile('eng')))
  await engine.FS('writeFile', ['eng.traineddata', english])
  await engine.reinitialize(
    'tur',
    Tesseract.OEM.LSTM_ONLY,
    'tessedit_load_sublangs eng',
  )
  await engine.setParameters({
    tessedit_pageseg_mode: Tesseract.PSM.SINGLE_BLOCK,
    user_defined_dpi: '300',
    debug_file: '/dev/null',
  })
  return engine
}

/** Divides each pixel by its surroundings, which takes shadows out. */
async function evenlyLit(picture: Sharp): Promise<Buffer> {
  const { data, info } = await picture
    .resize(SIDE, SIDE, { fit: 'inside' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const raw = { width: info.width, height: info.height, channels: 1 } as const
  const background = await sharp(data, { raw })
    .blur(BACKGROUND_BLUR)
    .extractChannel(0)
    .raw()
    .toBuffer()
  const even = data.map((grey, at) =>
    Math.min(255, (grey * 255) / (background[at] || 1)),
  )
  return sharp(even, { raw }).withMetadata({ density: 300 }).png().toBuffer()
}

let engine: Promise<Tesseract.Worker> | undefined

export async function textIn(picture: Sharp): Promise<string> {
  const image = await evenlyLit(picture)
  engine ??= startEngine()
  const { data } = await (await engine).recognize(image, { rotateAuto: true })
  return data.text
}
