import './elements.css'
import { createElement } from 'react'
import type { ReactNode } from 'react'
import type { BoxProps, PressProps, WordsProps } from './elements'

// react-native-web gives each element a dozen hooks and translates its styles on every render,
// which was most of the time that a screen took to draw.

function element(
  tag: string,
  base: string,
  { className, testID, ...props }: BoxProps,
  own?: object,
): ReactNode {
  return createElement(tag, {
    ...props,
    ...own,
    className: className ? `${base} ${className}` : base,
    'data-testid': testID,
  })
}

export function Box(props: BoxProps): ReactNode {
  return element('div', 'box', props)
}

export function Words({
  numberOfLines: lines,
  selectable: _selectable,
  maxFontSizeMultiplier: _maxFontSizeMultiplier,
  ...props
}: WordsProps): ReactNode {
  if (!lines) return element('div', 'words', props)
  if (lines === 1) return element('div', 'words one-line', props)
  return element('div', 'words few-lines', props, {
    style: { WebkitLineClamp: lines },
  })
}

/** A real button whatever its role, so that Tab, Enter and the space bar work. */
export function Press({
  onPress,
  accessibilityState: _accessibilityState,
  ...props
}: PressProps): ReactNode {
  return element('button', 'box press', props, {
    type: 'button',
    onClick: onPress,
  })
}
