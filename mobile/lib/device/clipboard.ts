import { setStringAsync } from 'expo-clipboard'
import { toast } from '@/lib/feedback'
import { useCommonText } from '@/lib/i18n'

/** Copies, and says so. */
export async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
  toast.show(useCommonText.now('copied'))
}
