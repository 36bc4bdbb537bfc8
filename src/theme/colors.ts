const light = {
  accent: '#C4704B',
  /** For text and filled controls: the plain accent is too pale on white. */
  accentStrong: '#9C5233',
  onAccent: '#FFFFFF',
  accentTint: '#F5E6DE',
  onAccentTint: '#8F4A2E',
  background: '#FDFDFB',
  surface: '#FFFFFF',
  card: '#F9FAFB',
  /** Behind the pages in the Reader. */
  desk: '#EFEDE8',
  paper: '#FFFFFF',
  text: '#111827',
  muted: '#5F6674',
  border: '#E5E7EB',
  fieldBorder: '#8B919C',
  error: '#B91C1C',
  errorTint: '#FDECEC',
  success: '#047857',
  scrim: '#000000',
  shadow: 'rgba(17, 24, 39, 0.16)',
}
export type Colors = typeof light

const dark: Colors = {
  accent: '#D4885F',
  accentStrong: '#E8A07A',
  onAccent: '#111827',
  accentTint: '#3D2A1E',
  onAccentTint: '#E8A07A',
  background: '#0F1420',
  surface: '#111827',
  card: '#1F2937',
  desk: '#0A0E17',
  paper: '#FFFFFF',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  border: '#374151',
  fieldBorder: '#6B7280',
  error: '#F87171',
  errorTint: '#3A1D22',
  success: '#34D399',
  scrim: '#000000',
  shadow: 'rgba(0, 0, 0, 0.55)',
}

export const palettes = { light, dark }
