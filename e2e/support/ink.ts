import type { AppPage } from './app-page'

/** Waits for a PDF's page to be drawn, and gives the share of it that is dark. */
export function inkOn(app: AppPage, page: string | RegExp): Promise<number> {
  return app
    .role('img', page)
    .locator('canvas')
    .evaluate((canvas: HTMLCanvasElement) => {
      const { width, height } = canvas
      const { data } = canvas
        .getContext('2d')!
        .getImageData(0, 0, width, height)
      return data.filter((value) => value < 128).length / data.length
    })
}
