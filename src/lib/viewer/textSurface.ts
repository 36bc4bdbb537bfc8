import { z } from 'zod'
import type { TapResult } from '../pdf/documentText'
import type { PageRect } from '../pdf/geometry'
import type { PdfSource } from './pdfEngine'

export const readerModeSchema = z.enum(['paged', 'continuous'])
export type ReaderMode = z.infer<typeof readerModeSchema>

export const readingPositionSchema = z.object({
  /** The page that the reader is on, which fills most of the view. */
  page: z.int().positive(),
  /** The view's top left corner, in PDF points from that page's. Left out, it is the top of the page. */
  offset: z.object({ x: z.number(), y: z.number() }).optional(),
  /** 1 is the size that fits the view. Left out, the zoom stays as it is. */
  zoom: z.number().positive().optional(),
})
export type ReadingPosition = z.infer<typeof readingPositionSchema>

/** In layout points from the top left of the text surface. */
export interface ViewRect {
  x: number
  y: number
  width: number
  height: number
}

export interface KeyPress {
  /** As in `KeyboardEvent.key`. */
  key: string
  /** Cmd on Apple devices, Ctrl elsewhere. */
  command: boolean
  shift: boolean
}

export interface TextSurfaceEvents {
  /** Never sent before `show` has landed on the position that it was given. */
  moved: ReadingPosition
  /** The reader followed one of the PDF's own links. */
  jumped: { from: ReadingPosition }
  linkPressed: { url: string }
  /** In Translate mode. The paragraph is already highlighted; `anchor` is its visible parts, tapped one first. */
  tapped: { page: number; result: TapResult; anchor: ViewRect[] }
  /** In Translate mode, once a selection settles; null when it is cleared. */
  selected: { page: number; text: string; anchor: ViewRect[] } | null
  /** The highlight or selection moved in the view, by scrolling, zooming or resizing. */
  anchorMoved: { anchor: ViewRect[] }
  found: { current: number; total: number; searching: boolean }
  /** A key pressed while the surface has focus. */
  keyPressed: KeyPress
  /** The surface stopped and could not be brought back. */
  failed: { message: string }
}

/** The pdf.js page as a reading surface. It keeps its document and position if the system kills it. */
export interface TextSurface {
  /** Resolves once the page is drawn. Rejects with a PdfError. */
  show(source: PdfSource, view: { position: ReadingPosition; mode: ReaderMode }): Promise<void>
  close(): void
  goTo(position: ReadingPosition): void
  setMode(mode: ReaderMode): void
  setTranslateMode(on: boolean): void
  /** An empty list clears the highlight. `reveal` scrolls it into view, above `coveredBelow` points of sheet. */
  highlight(rects: PageRect[], options?: { reveal: boolean; coveredBelow?: number }): void
  /** An empty query ends the search. `step` moves on from the current match. */
  find(query: string, step?: 'next' | 'previous'): void
  on<Name extends keyof TextSurfaceEvents>(
    name: Name,
    listener: (event: TextSurfaceEvents[Name]) => void,
  ): () => void
}
