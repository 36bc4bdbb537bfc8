// Kept apart from the app, whose code an old browser may fail to parse.
// pdf.js needs Chrome 125 or Safari 18. CSS round() came with the first, and URL.parse with the second.
const isRecentChrome = 'chrome' in window && CSS.supports('width', 'round(1px, 1px)')
if (!isRecentChrome && !('parse' in URL)) {
  document.getElementById('old-browser').hidden = false
  document.getElementById('root').style.display = 'none'
}
