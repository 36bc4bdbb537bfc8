import { execFile } from 'node:child_process'
import { existsSync } from 'node:fs'
import { promisify } from 'node:util'
import { describe, expect, it } from 'vitest'

const SCORER = '../shared/tools/score-paragraphs.mjs'
/** Hundreds of pages are extracted, on a machine that may be busy. */
const TIMEOUT = 300_000

async function scoreOf(folder: string) {
  const tap = [process.execPath, '--import', 'tsx', 'scripts/tap.ts']
  const { stdout } = await promisify(execFile)(process.execPath, [
    SCORER,
    `../shared/${folder}`,
    '--',
    ...tap,
  ])
  return JSON.parse(stdout.trim().split('\n').at(-1)!)
}

describe.skipIf(!existsSync(SCORER))('the paragraph score', { timeout: TIMEOUT }, () => {
  it('does not drop on the papers', async () => {
    const score = await scoreOf('papers')
    expect(score.whole).toBeGreaterThanOrEqual(99.9)
    expect(score.crossingWhole).toBe(100)
    expect(score.worstPaper).toBeGreaterThanOrEqual(97.4)
    expect(score.brokenPer10k).toBeLessThanOrEqual(5)
  })

  it('does not drop on the awkward files', async () => {
    expect(await scoreOf('awkward')).toMatchObject({ whole: 100, crossingWhole: 100 })
  })
})
