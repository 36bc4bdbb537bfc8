import { PDFDocument, rgb, StandardFonts } from '@cantoo/pdf-lib'
import type { PagePoint } from '../../src/lib/pdf/geometry'
import { addOutline } from './navigation'
import { ABSTRACT, createProse, OPENING } from './prose'
import { PAGE, Typesetter, type SetParagraph } from './typesetter'

const HEADINGS = ['2 Background', '3 Methods', '4 Results', '5 Discussion', '6 Conclusion']
const BYLINE = 'First Author and Second Author'
const PRINTED_TITLE = 'Finding Paragraphs on the Printed Page'

export interface PaperOptions {
  /** The metadata title. The page prints its own, so this may be anything. */
  title?: string
  fileName?: string
  /** Pages with text. */
  pages?: number
  /** In place of `pages`: the exact length of all headings and paragraphs. */
  characters?: number
  /** Pages with a picture and no text, added at the end. */
  scannedPages?: number
  outline?: boolean
  password?: string
  seed?: number
  /** Last changes before saving, such as `addLink`. */
  finish?(pdf: PDFDocument, paper: Pick<Paper, 'paragraphs' | 'sections'>): void
}

export interface Paper {
  fileName: string
  title: string
  bytes: Buffer
  pageCount: number
  /** The abstract first. */
  paragraphs: SetParagraph[]
  sections: { title: string; at: PagePoint }[]
}

async function setText(pdf: PDFDocument, { pages = 12, characters, seed = 1 }: PaperOptions) {
  const fonts = {
    body: await pdf.embedFont(StandardFonts.TimesRoman),
    bold: await pdf.embedFont(StandardFonts.TimesRomanBold),
    italic: await pdf.embedFont(StandardFonts.TimesRomanItalic),
  }
  const setter = new Typesetter(pdf, fonts, 'A sample paper, written for tests')
  const filler = createProse(seed)
  const paragraphs: SetParagraph[] = []
  const sections: Paper['sections'] = []
  let written = PRINTED_TITLE.length + BYLINE.length
  let indented = false

  function heading(title: string) {
    sections.push({ title, at: setter.heading(title) })
    written += title.length
    indented = false
  }
  function paragraph(text: string) {
    paragraphs.push(setter.paragraph(text, { indented }))
    written += text.length
    indented = true
  }
  function progress() {
    if (characters) return written / characters
    const { page, x, y } = setter.place
    const columnsDone = 2 * (page - 1) + (x > PAGE.margin ? 1 : 0) + y / PAGE.height
    return columnsDone / (2 * pages - 0.5)
  }

  setter.titleBlock(PRINTED_TITLE, BYLINE)
  heading('Abstract')
  paragraph(ABSTRACT)
  heading('1 Introduction')
  OPENING.forEach(paragraph)
  const headings = [...HEADINGS]
  while (progress() < 1) {
    if (headings[0] && progress() > 1 - headings.length / (HEADINGS.length + 1)) heading(headings.shift()!)
    const left = characters ? characters - written : Infinity
    paragraph(filler(left < 1_200 ? left : undefined))
  }
  return { paragraphs, sections }
}

/** A two-column paper of our own, with the true text and place of each paragraph. */
export async function makePaper(options: PaperOptions = {}): Promise<Paper> {
  const {
    title = PRINTED_TITLE,
    fileName = 'paper.pdf',
    scannedPages = 0,
    outline = true,
    password,
  } = options
  // Without dates in the metadata, the same options give the same bytes.
  const pdf = await PDFDocument.create({ updateMetadata: false })
  pdf.setTitle(title)
  pdf.setAuthor(BYLINE)
  const text = options.pages === 0 ? { paragraphs: [], sections: [] } : await setText(pdf, options)
  for (let added = 0; added < scannedPages; added++) {
    const picture = { x: 100, y: 200, width: 400, height: 400, color: rgb(0.6, 0.6, 0.6) }
    pdf.addPage([PAGE.width, PAGE.height]).drawRectangle(picture)
  }
  if (outline && text.sections.length > 0) addOutline(pdf, text.sections)
  options.finish?.(pdf, text)
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: `owner of ${password}` })
  return { fileName, title, bytes: Buffer.from(await pdf.save()), pageCount: pdf.getPageCount(), ...text }
}
