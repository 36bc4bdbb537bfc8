import { existsSync, renameSync, rmSync } from 'node:fs'
import { step } from './setup/commands.mjs'
import { makeIfStale, type Target } from './stale'
import { script, tool } from './tools'

export const LAUNCHER = 'build/launcher.mjs'
const VIEWER = 'build/viewer'
const WEB = 'build/web'

const TOOLCHAIN = ['package.json', 'package-lock.json', 'patches', 'tsconfig.json', 'scripts/build.ts']

const viewer: Target = {
  output: VIEWER,
  inputs: [...TOOLCHAIN, 'scripts/buildViewer.ts', 'viewer', 'src/lib', 'src/theme'],
  make: () => step('Building the PDF viewer', process.execPath, script('scripts/buildViewer.ts')),
}

const web: Target = {
  output: WEB,
  inputs: [
    ...TOOLCHAIN,
    VIEWER,
    'app',
    'app.json',
    'assets',
    'babel.config.js',
    'metro.config.js',
    'public',
    'src',
  ],
  async make() {
    // Built aside, so that a failed build leaves the last good one in place.
    const next = `${WEB}.next`
    await step(
      'Building the app',
      process.execPath,
      tool('expo', 'export', '--platform', 'web', '--output-dir', next),
    )
    rmSync(WEB, { recursive: true, force: true })
    renameSync(next, WEB)
  },
}

const launcher: Target = {
  output: LAUNCHER,
  inputs: [...TOOLCHAIN, 'desktop', 'src/lib/desktop'],
  async make() {
    console.error('> Building the launcher')
    const esbuild = await import('esbuild')
    await esbuild.build({
      entryPoints: ['desktop/main.ts'],
      outfile: LAUNCHER,
      bundle: true,
      packages: 'external',
      platform: 'node',
      format: 'esm',
      target: 'node20',
    })
  },
}

/** Metro and Jest import the viewer as an asset, so it comes before either. */
export async function buildViewer() {
  if (existsSync('scripts/buildViewer.ts')) await makeIfStale(viewer)
}

export const buildLauncher = () => makeIfStale(launcher)

export async function buildAll() {
  await buildViewer()
  await makeIfStale(web)
  await buildLauncher()
}
