import { clsx } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'
import { radii, typeScale } from './tokens'
import type { ClassValue } from 'clsx'

const merge = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii) },
    classGroups: { 'font-size': [{ text: Object.keys(typeScale) }] },
  },
})

/** Joins class names; of two that conflict, the later wins. */
export function cn(...classes: Array<ClassValue>): string {
  return merge(clsx(classes))
}
