import { test as base, expect } from '@playwright/test'
import { Session, TABLET } from './session'

interface Fixtures {
  app: Session
  arxivUrl: string | undefined
  hasKeychain: boolean
}

/** `app` is a fresh install, open on the Library. Read `app.page` anew after a restart or a kill. */
export const test = base.extend<Fixtures, { hostRules: string[] }>({
  hostRules: [[], { scope: 'worker', option: true }],
  arxivUrl: [undefined, { option: true }],
  hasKeychain: [true, { option: true }],
  viewport: TABLET,
  async app(
    { hostRules, arxivUrl, hasKeychain, viewport, colorScheme, hasTouch, deviceScaleFactor, locale },
    run,
  ) {
    const browser = { viewport, colorScheme, hasTouch, deviceScaleFactor, locale }
    const app = new Session({ hostRules, arxivUrl, hasKeychain, browser })
    await app.start()
    await run(app)
    await app.end()

    expect(app.uncaughtErrors).toEqual([])
    const hosts = app.requests.filter((url) => /^(http|ws)/.test(url)).map((url) => new URL(url).hostname)
    const isRouted = (host: string) =>
      hostRules.some((rule) => host.endsWith(rule.split(' ')[1]!.replace('*', '')))
    expect(hosts.filter((host) => host !== '127.0.0.1' && !isRouted(host))).toEqual([])
  },
})

export { expect }
