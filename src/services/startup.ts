import { library } from './library'
import { preferences } from './preferences'
import { showError } from './toasts'

/** Loads what the first screen needs. Tidying follows without holding it up. */
export async function start() {
  await Promise.all([preferences.load(), library.load()])
  library.sweep().catch(showError)
}
