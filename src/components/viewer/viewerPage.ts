import { Asset } from 'expo-asset'

/** Written by scripts/buildViewer.ts. */
export const viewerPage = () => Asset.fromModule(require('../../../build/viewer/viewer.html'))
