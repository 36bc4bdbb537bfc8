import type { PageRect } from '../../src/lib/pdf/geometry'
import type { ViewRect } from '../../src/lib/viewer/textSurface'
import type { Stage } from './stage'

/** A rectangle that the browser measured, in the points of the page that it lies on. */
export function pageRectOf(stage: Stage, page: number, { x, y, width, height }: ViewRect): PageRect {
  const [box, view] = [stage.boxOf(page), stage.view()]
  return {
    page,
    x: (view.x + x - box.x) / box.scale,
    y: (view.y + y - box.y) / box.scale,
    width: width / box.scale,
    height: height / box.scale,
  }
}
