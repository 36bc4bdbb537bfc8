import { FAILURE_NAMES } from './standIns/provider/failures'
import { button } from './support/actions'
import { expect, providerName, PROVIDERS, setUpAi, test } from './support/providerFixture'
import { stored } from './support/storage'
import { expectSummary, startSummary } from './support/summaryActions'
import { popover, startTranslating, tapParagraph } from './support/translating'

// Providers echo a key's start as well as the whole of it.
const MARKER = 'zqxmarkr'
const KEY = `${MARKER}-0123456789-abcd`

for (const provider of PROVIDERS) {
  test(`a key for ${providerName(provider)} appears only in its own request header`, async ({
    app,
    standIn,
  }) => {
    const { page } = app
    const seen: string[] = []
    const look = async () => {
      seen.push(
        ...(await Promise.all(page.frames().map((frame) => frame.evaluate(() => document.body.innerText)))),
      )
      seen.push(JSON.stringify(await stored(page, 'records')))
    }
    await setUpAi(page, { provider, key: KEY })
    const { paragraphs } = await startTranslating(page)

    for (const error of FAILURE_NAMES) {
      standIn.always({ error })
      await tapParagraph(page, paragraphs[0]!)
      await expect(popover(page).getByRole('alert')).toBeVisible()
      await look()
      await button(page, 'Close').click()
      await expect(popover(page)).toBeHidden()
    }

    standIn.always({ error: FAILURE_NAMES[0] })
    await startSummary(page)
    await expect(page.getByRole('alert')).toContainText('Key rejected')
    await look()
    standIn.always({})
    await page.getByRole('button', { name: /^(Retry|Generate)$/ }).click()
    await expectSummary(page)
    await look()

    seen.push(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage])))
    seen.push(
      ...app.requests,
      ...app.consoleLines,
      ...standIn.requests.map(({ body }) => JSON.stringify(body)),
    )
    expect(seen.filter((text) => text.includes(MARKER))).toEqual([])
    expect(new Set(standIn.requests.map((request) => `${request.provider} ${request.key}`))).toEqual(
      new Set([`${provider} ${KEY}`]),
    )
  })
}
