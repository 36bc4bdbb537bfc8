import { copyFileSync, readFileSync, writeFileSync } from 'node:fs'

const MANIFEST = 'package.json'
const FULL_MANIFEST = 'build/package.full.json'

/** The rest of the dependencies are already inside the built app. */
const LAUNCHER_DEPENDENCIES = ['@napi-rs/keyring', 'open', 'sirv']

/**
 * Cuts package.json down to what an installed launcher needs, for as long as npm packs it. Expo wants the
 * app's libraries under "dependencies", where they would cost every desktop user React Native's toolchain.
 */
export function slimManifest() {
  const { name, version, description, license, bin, files, dependencies, scripts } = JSON.parse(
    readFileSync(MANIFEST, 'utf8'),
  )
  const slim = {
    ...{ name, version, description, license, bin, files },
    engines: { node: '>=20' },
    // Kept so that `npm run postpack` can undo a pack that was interrupted.
    scripts: { postpack: scripts.postpack },
    dependencies: Object.fromEntries(LAUNCHER_DEPENDENCIES.map((name) => [name, dependencies[name]])),
  }
  copyFileSync(MANIFEST, FULL_MANIFEST)
  writeFileSync(MANIFEST, `${JSON.stringify(slim, null, 2)}\n`)
}

export const restoreManifest = () => copyFileSync(FULL_MANIFEST, MANIFEST)
