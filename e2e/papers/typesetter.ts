import type { PDFDocument, PDFFont, PDFPage } from '@cantoo/pdf-lib'
import type { PagePoint } from '../../src/lib/pdf/geometry'

export const PAGE = { width: 612, height: 792, margin: 60, top: 84, bottom: 720 }
const GUTTER = 22
const COLUMN_WIDTH = (PAGE.width - 2 * PAGE.margin - GUTTER) / 2
const BODY = { size: 10.5, pitch: 13, indent: 12 }

export interface SetParagraph {
  text: string
  /** A point inside each of its parts: one for each column that it runs through. */
  taps: PagePoint[]
}

/** Sets justified text in two columns, under a running head and over a page number. */
export class Typesetter {
  private page!: PDFPage
  private column = 0
  private columnTop = PAGE.top
  private y = PAGE.top

  constructor(
    private readonly pdf: PDFDocument,
    private readonly fonts: Record<'body' | 'bold' | 'italic', PDFFont>,
    private readonly runningHead: string,
  ) {
    this.startPage()
  }

  get place(): PagePoint {
    return {
      page: this.pdf.getPageCount(),
      x: PAGE.margin + this.column * (COLUMN_WIDTH + GUTTER),
      y: this.y,
    }
  }

  titleBlock(title: string, byline: string) {
    this.centre(title, 110, this.fonts.bold, 19)
    this.centre(byline, 138, this.fonts.body, 12)
    this.columnTop = this.y = 184
  }

  heading(text: string) {
    if (this.y > this.columnTop) this.y += BODY.pitch
    if (this.y + 4 * BODY.pitch > PAGE.bottom) this.nextColumn()
    const { place } = this
    this.draw(text, place.x, this.y, this.fonts.bold, 12.5)
    this.y += 1.5 * BODY.pitch
    return place
  }

  paragraph(text: string, { indented }: { indented: boolean }): SetParagraph {
    const taps: PagePoint[] = []
    const words = text.split(' ')
    for (let indent = indented ? BODY.indent : 0; words.length > 0; indent = 0) {
      const isNewColumn = this.y > PAGE.bottom
      if (isNewColumn) this.nextColumn()
      const { page, x, y } = this.place
      if (isNewColumn || taps.length === 0) taps.push({ page, x: x + indent + 8, y: y - 3 })
      this.line(words, x + indent, COLUMN_WIDTH - indent)
    }
    return { text, taps }
  }

  private line(words: string[], left: number, width: number) {
    const widthOf = (text: string) => this.fonts.body.widthOfTextAtSize(text, BODY.size)
    const line = [words.shift()!]
    while (words.length > 0 && widthOf([...line, words[0]].join(' ')) <= width) line.push(words.shift()!)
    const slack = width - line.reduce((sum, word) => sum + widthOf(word), 0)
    const gap = words.length > 0 ? slack / (line.length - 1) : widthOf(' ')
    let x = left
    for (const word of line) {
      this.draw(word, x, this.y, this.fonts.body, BODY.size)
      x += widthOf(word) + gap
    }
    this.y += BODY.pitch
  }

  private nextColumn() {
    if (this.column === 1) this.startPage()
    else this.column = 1
    this.y = this.columnTop
  }

  private startPage() {
    this.page = this.pdf.addPage([PAGE.width, PAGE.height])
    this.column = 0
    this.columnTop = PAGE.top
    const number = this.pdf.getPageCount()
    if (number > 1) this.centre(this.runningHead, 48, this.fonts.italic, 9)
    this.centre(String(number), 756, this.fonts.body, 9)
  }

  private centre(text: string, y: number, font: PDFFont, size: number) {
    this.draw(text, (PAGE.width - font.widthOfTextAtSize(text, size)) / 2, y, font, size)
  }

  private draw(text: string, x: number, baseline: number, font: PDFFont, size: number) {
    // Naming the font on every call would add it to the page's resources once for each word.
    if (this.page.getFont()[0] !== font) this.page.setFont(font)
    this.page.drawText(text, { x, y: PAGE.height - baseline, size })
  }
}
