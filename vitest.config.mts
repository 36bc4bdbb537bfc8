import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['{src,viewer,desktop,scripts,e2e,bench}/**/*.test.ts'],
    exclude: ['**/*.device.test.*'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
