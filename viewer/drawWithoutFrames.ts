// The build puts this in place of the call that pdf.js makes before each slice of drawing. A hidden
// viewer gets no animation frames, and a visible one would idle for most of each.
export { onNextTask as 'window.requestAnimationFrame' } from './nextTask'
