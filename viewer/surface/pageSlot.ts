import type { PDFPageProxy } from 'pdfjs-dist'
import {
  AnnotationMode,
  GenericL10n,
  PDFPageView,
  PixelsPerInch,
  RenderingStates,
  type EventBus,
  type PDFFindController,
  type PDFLinkService,
} from '../pdfjs'
import { overlapOf, type PageBox } from './layout'
import type { ViewRect } from '../../src/lib/viewer/textSurface'

/** A larger page is drawn coarsely, with a sharp canvas of this size over the part in view. */
export const MOST_CANVAS_PIXELS = 5.9e6

const l10n = new GenericL10n('en-US')

export interface PageServices {
  eventBus: EventBus
  linkService: PDFLinkService
  findController: PDFFindController
}

/** One sheet of paper on the desk, with pdf.js's view of the page inside it once the page has loaded. */
export function createPageSlot(number: number, { eventBus, ...layerProperties }: PageServices) {
  const element = document.createElement('div')
  element.className = 'slot pdfViewer'
  let view: PDFPageView | undefined
  let box: PageBox
  let isUnreadable = false

  const viewScale = () => box.scale / PixelsPerInch.PDF_TO_CSS_UNITS
  const unfinished = () =>
    [view, view?.detailView as PDFPageView | null].find(
      (part) => part && part.renderingState !== RenderingStates.FINISHED,
    )

  return {
    number,
    element,

    /** Stretches what is drawn, at once. `sharpen` draws it again at the new size. */
    place(next: PageBox, isShown: boolean) {
      box = next
      element.hidden = !isShown
      const { style } = element
      style.left = `${box.x}px`
      style.top = `${box.y}px`
      style.width = `${box.width}px`
      style.height = `${box.height}px`
      style.setProperty('--point', `${box.scale}px`)
      style.setProperty('--scale-factor', String(box.scale))
    },

    fill(page: PDFPageProxy) {
      view = new PDFPageView({
        id: number,
        container: element,
        eventBus,
        l10n,
        layerProperties,
        scale: viewScale(),
        defaultViewport: page.getViewport({ scale: box.scale }),
        annotationMode: AnnotationMode.ENABLE,
        maxCanvasPixels: MOST_CANVAS_PIXELS,
        capCanvasAreaFactor: -1,
        enableSelectionRendering: false,
      })
      view.div.ariaLabel = `Page ${number}`
      view.setPdfPage(page)
      view.update({})
    },

    showUnreadable() {
      isUnreadable = true
      const notice = document.createElement('p')
      notice.className = 'notice'
      notice.dataset.pageNumber = String(number)
      notice.textContent = `Page ${number} is damaged and can't be shown.`
      element.append(notice)
    },

    sharpen(window: ViewRect | null) {
      if (!view) return
      if (view.scale !== viewScale()) view.update({ scale: viewScale() })
      const part = window && overlapOf(box, window)
      const [minX, minY] = part ? [part.x - box.x, part.y - box.y] : [0, 0]
      view.updateVisibleArea(part && { minX, minY, maxX: minX + part.width, maxY: minY + part.height })
    },

    isSharp: () => isUnreadable || (view !== undefined && !unfinished()),

    /** Undefined when there is nothing to begin. */
    draw() {
      const part = unfinished()
      return part?.renderingState === RenderingStates.INITIAL ? part.draw() : undefined
    },

    remove() {
      view?.destroy()
      element.remove()
    },
  }
}
export type PageSlot = ReturnType<typeof createPageSlot>
