import type { TextSurface } from '@/lib/viewer/textSurface'

/** Stands here until the viewer exports its surface. */
export const textSurface: TextSurface = {
  show: () => Promise.reject(new Error('The viewer has not started')),
  close() {},
  goTo() {},
  setMode() {},
  setTranslateMode() {},
  highlight() {},
  find() {},
  on: () => () => {},
}
