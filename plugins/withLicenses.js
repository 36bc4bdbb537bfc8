const { cp } = require('node:fs/promises')
const { join, relative } = require('node:path')
const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins')

const licensesIn = (mod) => join(mod.modRequest.projectRoot, 'build/licenses.txt')

async function copyToAndroidAssets(mod) {
  await cp(licensesIn(mod), join(mod.modRequest.platformProjectRoot, 'app/src/main/assets/licenses.txt'))
  return mod
}

function addToXcodeResources(mod) {
  IOSConfig.XcodeUtils.ensureGroupRecursively(mod.modResults, 'Resources')
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath: relative(mod.modRequest.platformProjectRoot, licensesIn(mod)),
    groupName: 'Resources',
    project: mod.modResults,
    isBuildFile: true,
  })
  return mod
}

/** Puts the licence texts inside each device build, as the fonts and pdf.js require. */
module.exports = (config) =>
  withXcodeProject(withDangerousMod(config, ['android', copyToAndroidAssets]), addToXcodeResources)
