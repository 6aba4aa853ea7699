import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: {
    alias: {
      '#/': fileURLToPath(new URL('src/', import.meta.url)),
      '@/': fileURLToPath(new URL('mobile/', import.meta.url)),
    },
  },
  test: {
    include: ['{src,packages,bench,scripts,mobile}/**/*.test.ts'],
    // Generous, because these only catch a hang.
    testTimeout: 300_000,
    hookTimeout: 300_000,
  },
})
