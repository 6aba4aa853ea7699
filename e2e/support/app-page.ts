import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import axe from 'axe-core'
import { expect } from 'vitest'
import type { Locator, Page } from 'playwright-core'

type Name = string | RegExp
type Role = Parameters<Page['getByRole']>[0]

const SCREENSHOTS = new URL('../screenshots/', import.meta.url)
const PHONE = { width: 390, height: 844 }
const DESK = { width: 1280, height: 800 }

export function viewportOf(width: number): { width: number; height: number } {
  return { ...(width >= 1024 ? DESK : PHONE), width }
}

/**
 * One person's app. Finders match whole strings and look only at what the
 * person can reach: the open sheet if there is one, and no covered screen.
 */
export class AppPage {
  /** Real presses since the page opened or `countTaps` began. */
  taps = 0

  constructor(
    readonly page: Page,
    readonly origin: string,
  ) {}

  private get top(): Locator {
    return this.page.locator('#root, [aria-modal="true"]').last()
  }

  role(role: Role, name?: Name): Locator {
    return this.top.getByRole(role, { name, exact: true })
  }

  button(name: Name): Locator {
    return this.role('button', name)
  }

  field(label: Name): Locator {
    return this.top.getByLabel(label, { exact: true }).filter({ visible: true })
  }

  text(text: Name): Locator {
    return this.top.getByText(text, { exact: true }).filter({ visible: true })
  }

  /** A button, link, tab, chip, checkbox or switch. */
  control(name: Name): Locator {
    const others = ['link', 'tab', 'radio', 'checkbox', 'switch'] as const
    return others.reduce(
      (found, role) => found.or(this.role(role, name)),
      this.button(name),
    )
  }

  async tap(name: Name): Promise<void> {
    // The screen being left may have a control of the same name.
    await this.page.getByTestId('opening').waitFor({ state: 'hidden' })
    await this.control(name).click()
  }

  /** Waits until the text is on screen. */
  async see(text: Name): Promise<void> {
    await this.text(text).first().waitFor()
  }

  async seeNo(text: Name): Promise<void> {
    await this.text(text).first().waitFor({ state: 'hidden' })
  }

  /** Presses what opens the file chooser, and chooses. */
  async chooseFiles(
    name: Name,
    files: Parameters<Locator['setInputFiles']>[0],
  ): Promise<void> {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tap(name),
    ])
    await chooser.setFiles(files)
  }

  /** Presses what starts a download, and gives the file. */
  async download(name: Name): Promise<{ name: string; bytes: Buffer }> {
    const [file] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tap(name),
    ])
    return {
      name: file.suggestedFilename(),
      bytes: await readFile(await file.path()),
    }
  }

  /** The invite or reset code that is on screen. */
  shownCode(): Promise<string> {
    return this.page.getByTestId('code').innerText()
  }

  async signIn(email: string, password: string): Promise<void> {
    await this.field('E-mail').fill(email)
    await this.field('Password').fill(password)
    await this.tap('Sign in')
  }

  /** Waits until nothing on screen is loading. */
  async loaded(): Promise<void> {
    await this.page
      .getByTestId('loading')
      .filter({ visible: true })
      .first()
      .waitFor({ state: 'hidden' })
  }

  /** Loads an address under `/app` afresh. */
  async goto(path: string): Promise<void> {
    await this.page.goto(`${this.origin}/app${path}`)
    await this.page.locator('#root [role]').first().waitFor()
  }

  /** The address under `/app`, without its query. */
  path(): string {
    return new URL(this.page.url()).pathname.replace(/^\/app/, '')
  }

  async expectAt(path: string): Promise<void> {
    await expect.poll(() => this.path()).toBe(path)
  }

  async setOffline(offline: boolean): Promise<void> {
    await this.page.context().setOffline(offline)
  }

  async countTaps(work: () => Promise<unknown>): Promise<number> {
    this.taps = 0
    await work()
    await this.nextFrame()
    return this.taps
  }

  /** Saves `e2e/screenshots/<name>-<width>.png`, once nothing is loading. */
  async screenshot(name: string): Promise<void> {
    await this.loaded()
    await this.nextFrame()
    const file = new URL(
      `${name}-${this.page.viewportSize()?.width}.png`,
      SCREENSHOTS,
    )
    await this.page.screenshot({ path: fileURLToPath(file) })
  }

  /** Fails on any serious or critical finding of axe-core. */
  async expectAccessible(): Promise<void> {
    await this.page.mouse.move(0, 0)
    await this.nextFrame()
    await this.page.evaluate(axe.source)
    const { violations } = await this.page.evaluate<axe.AxeResults>(
      'axe.run({ resultTypes: ["violations"] })',
    )
    const faults = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
      )
    expect(faults).toEqual([])
  }

  private async nextFrame(): Promise<void> {
    await this.page.evaluate(
      'document.fonts.ready.then(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))))',
    )
  }
}
