import { mkdirSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { palettes } from '../src/theme/colors'

const { accent, accentStrong, background: paper } = palettes.light
const FAINT_INK = '#E3CBBD'

const LEAF = 'M522 336C590 282 706 270 812 296Q824 299 824 312V700Q824 714 810 711C706 690 596 700 522 748Z'
const COVER =
  'M512 792C596 746 720 742 842 758Q860 760 860 742V356Q860 340 844 340H180Q164 340 164 356V742Q164 760 182 758C304 742 428 746 512 792Z'

/** A line of print that follows the curve of the right-hand leaf. */
const line = (y: number, color: string) =>
  `<path d="M576 ${y}C630 ${y - 26} 700 ${y - 32} 770 ${y - 22}" fill="none" stroke="${color}" stroke-width="22" stroke-linecap="round"/>`

const mirrored = (shapes: string) => `<g transform="matrix(-1 0 0 1 1024 0)">${shapes}</g>`

/** An open book with one paragraph picked out. */
function book({ leaf, cover, ink, mark }: Record<'leaf' | 'cover' | 'ink' | 'mark', string>) {
  const page = `<path d="${LEAF}" fill="${leaf}"/>${line(388, ink)}${line(654, ink)}`
  const paragraph = (color: string) => line(489, color) + line(553, color)
  const highlight = `<path d="M558 458C622 420 710 414 788 428V570C710 556 622 562 558 600Z" fill="${mark}" stroke="${mark}" stroke-width="16" stroke-linejoin="round"/>`
  const plainLines = [454, 521, 588].map((y) => line(y, ink)).join('')
  return `<path d="${COVER}" fill="${cover}"/>${mirrored(page + plainLines)}${page}${highlight}${paragraph(leaf)}`
}

const scaled = (scale: number, shapes: string) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -532)">${shapes}</g>`
const tile = (radius: number) => `<rect width="1024" height="1024" rx="${radius}" fill="${accent}"/>`

const BOOK = book({ leaf: paper, cover: '#8F4A2E', ink: FAINT_INK, mark: accentStrong })
const STENCIL = `<mask id="book">${book({ leaf: 'white', cover: 'none', ink: 'black', mark: 'black' })}</mask><rect width="1024" height="1024" mask="url(#book)"/>`

/** Android crops its icons to a circle of 61% of their width. */
const ANDROID_SCALE = 0.72

const IMAGES = {
  'icon.png': { size: 1024, shapes: tile(0) + scaled(1.08, BOOK) },
  'adaptive-icon.png': { size: 1024, shapes: scaled(ANDROID_SCALE, BOOK) },
  'monochrome-icon.png': { size: 1024, shapes: scaled(ANDROID_SCALE, STENCIL) },
  'splash.png': { size: 512, shapes: tile(230) + scaled(1.08, BOOK) },
  'favicon.png': { size: 96, shapes: tile(200) + scaled(1.28, BOOK) },
}

async function main() {
  mkdirSync('assets', { recursive: true })
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH })
  for (const [name, { size, shapes }] of Object.entries(IMAGES)) {
    const page = await browser.newPage({ viewport: { width: size, height: size } })
    await page.setContent(
      `<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">${shapes}</svg>`,
    )
    await page.screenshot({ path: `assets/${name}`, omitBackground: true })
  }
  await browser.close()
}

void main()
