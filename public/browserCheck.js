// Kept apart from the app, whose code an old browser may fail to parse.
// pdf.js needs Chrome 125 or Safari 18, which brought these two features.
if (!CSS.supports('width', 'round(1px, 1px)') || !CSS.supports('content-visibility', 'auto')) {
  document.getElementById('old-browser').hidden = false
  document.getElementById('root').style.display = 'none'
}
