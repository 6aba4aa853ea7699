import { expect, test } from 'vitest'
import { createOffice } from '#/testing/builders'
import { useServer } from '#/testing/use-server'
import {
  SIDEWAYS,
  UPRIGHT,
  withLargeTextAndInsets,
} from './support/hidden-content'
import { useBrowser } from './support/use-browser'

const server = await useServer()
const browser = await useBrowser(server)
const office = await createOffice(server)
const { owner } = office
const login = await office.addLogin(await office.addClient())

const PHONE = { width: 360, height: 740 }
const OVER_THE_KEYBOARD = { width: 360, height: 420 }

/** Whether a thumb would hit it at its top and at its bottom, below the status bar. */
const isInFullView = (control) =>
  control.evaluate((element, statusBar) => {
    const { x, width, top, bottom } = element.getBoundingClientRect()
    return (
      top >= statusBar &&
      [top + 2, bottom - 2].every((y) =>
        element.contains(document.elementFromPoint(x + width / 2, y)),
      )
    )
  }, UPRIGHT.top)

test.each([
  {
    place: 'a long form',
    as: owner,
    path: '/office/clients/new',
    submit: 'Save',
  },
  {
    place: 'a step form',
    as: owner,
    path: '/office/requests/new',
    submit: 'Next',
  },
  {
    place: 'a sheet',
    as: login,
    path: '/client/settings',
    opener: 'Change password',
    submit: 'Save',
  },
  {
    place: 'the assistant',
    as: login,
    path: '/client/assistant',
    submit: 'Send',
  },
  { place: 'a form before sign-in', path: '/register' },
])(
  'with large text, the keyboard hides no field of $place',
  async ({ as, path, opener, submit }) => {
    const app = await browser.open({ as, width: PHONE.width })
    const hiddenText = await withLargeTextAndInsets(app, UPRIGHT)
    await app.goto(path)
    if (opener) await app.tap(opener)
    const fields = app.role('textbox').or(app.role('searchbox'))
    await fields.first().waitFor()

    for (const field of await fields.all()) {
      await app.page.setViewportSize(PHONE)
      // At the foot of the screen, where the keyboard will come up.
      await field.evaluate((input) => input.scrollIntoView({ block: 'end' }))
      await field.press('1')
      await app.page.setViewportSize(OVER_THE_KEYBOARD)
      await expect.poll(() => isInFullView(field)).toBe(true)
      if (submit)
        await expect.poll(() => isInFullView(app.button(submit))).toBe(true)
    }
    await expect.poll(hiddenText).toEqual([])
  },
)

test.each([
  {
    device: 'a phone on its side',
    width: 740,
    height: 360,
    insets: SIDEWAYS,
    scale: 2,
  },
  {
    device: 'a tablet',
    width: 1366,
    height: 1024,
    insets: UPRIGHT,
    scale: 1.25,
  },
])(
  'a screen and its sheet keep to the safe areas of $device',
  async ({ width, height, insets, scale }) => {
    const app = await browser.open({ as: login })
    await app.page.setViewportSize({ width, height })
    const hiddenText = await withLargeTextAndInsets(app, insets, scale)
    await app.goto('/client')
    const size = await app
      .text('Send a document')
      .evaluate((text) => getComputedStyle(text).fontSize)
    expect(size).toBe(`${12 * scale}px`)
    await expect.poll(hiddenText).toEqual([])
    await app.tap('Send a document')
    await app.see('Camera')
    await expect.poll(hiddenText).toEqual([])
  },
)
