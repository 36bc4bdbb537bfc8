import { setStringAsync } from 'expo-clipboard'
import { showError, showSuccess } from './toasts'

export async function copyText(text: string) {
  if (await setStringAsync(text)) showSuccess('Copied')
  else showError(new Error("Couldn't copy to the clipboard"))
}
