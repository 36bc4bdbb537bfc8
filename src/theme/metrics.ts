export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }
export const radius = { cover: 6, field: 8, button: 10, card: 14, sheet: 16, pill: 999 }
export const TOUCH_TARGET = 44
export const BAR_HEIGHT = 56
/** From this width up there is room for a grid, centred dialogs and anchored popovers. */
export const WIDE_FROM = 700
/** Longer lines are hard to read. */
export const READING_WIDTH = 760
