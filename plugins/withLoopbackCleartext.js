const { mkdir, writeFile } = require('node:fs/promises')
const { join } = require('node:path')
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins')

const RESOURCE = 'network_security_config'

const LOOPBACK_ONLY = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">::1</domain>
  </domain-config>
</network-security-config>
`

// A debug build loads its code over plain http from the developer's computer.
const ANY_HOST = `<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
`

const RULES_BY_SOURCE_SET = { main: LOOPBACK_ONLY, debug: ANY_HOST, debugOptimized: ANY_HOST }

async function writeRules(mod) {
  for (const [sourceSet, rules] of Object.entries(RULES_BY_SOURCE_SET)) {
    const folder = join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml')
    await mkdir(folder, { recursive: true })
    await writeFile(join(folder, `${RESOURCE}.xml`), rules)
  }
  return mod
}

function pointAtRules(mod) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
  application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE}`
  return mod
}

/** Lets an Android release build use plain http to the device itself, and nowhere else. */
module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ['android', writeRules]), pointAtRules)
