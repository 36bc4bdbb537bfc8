import { PDFHexString, PDFName, PDFString, type PDFDocument } from '@cantoo/pdf-lib'
import type { PagePoint } from '../../src/lib/pdf/geometry'
import { PAGE } from './typesetter'

const HEADROOM = 20

const destination = (pdf: PDFDocument, { page, x, y }: PagePoint) => [
  pdf.getPage(page - 1).ref,
  'XYZ',
  x,
  PAGE.height - y + HEADROOM,
  null,
]

export function addOutline(pdf: PDFDocument, entries: { title: string; at: PagePoint }[]) {
  const { context } = pdf
  const root = context.nextRef()
  const refs = entries.map(() => context.nextRef())
  entries.forEach(({ title, at }, index) => {
    const entry = {
      Title: PDFHexString.fromText(title),
      Parent: root,
      Prev: refs[index - 1],
      Next: refs[index + 1],
      Dest: destination(pdf, at),
    }
    context.assign(refs[index]!, context.obj(entry))
  })
  context.assign(
    root,
    context.obj({ Type: 'Outlines', First: refs[0], Last: refs.at(-1), Count: refs.length }),
  )
  pdf.catalog.set(PDFName.of('Outlines'), root)
}

/** Makes the spot around `at` a link to another place in the paper, or to an address. */
export function addLink(pdf: PDFDocument, at: PagePoint, target: PagePoint | string) {
  const y = PAGE.height - at.y
  const link = pdf.context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: [at.x - 12, y - 6, at.x + 12, y + 6],
    Border: [0, 0, 0],
    ...(typeof target === 'string'
      ? { A: { S: 'URI', URI: PDFString.of(target) } }
      : { Dest: destination(pdf, target) }),
  })
  pdf.getPage(at.page - 1).node.addAnnot(pdf.context.register(link))
}
