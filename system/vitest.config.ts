import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

// These run the built server as its own process. `--mode short` shortens the faults.
export default defineConfig({
  root: fileURLToPath(new URL('..', import.meta.url)),
  resolve: {
    alias: { '#/': fileURLToPath(new URL('../src/', import.meta.url)) },
  },
  test: {
    include: ['system/**/*.test.ts'],
    globalSetup: ['system/support/prepare.js'],
    fileParallelism: false,
    reporters: ['verbose'],
    // Generous, because these only catch a hang.
    testTimeout: 15 * 60_000,
    hookTimeout: 5 * 60_000,
    expect: { poll: { timeout: 5 * 60_000, interval: 100 } },
  },
})
