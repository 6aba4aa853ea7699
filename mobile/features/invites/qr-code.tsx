import { create } from 'qrcode'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { colors } from '@/lib/theme/tokens'
import type { ReactNode } from 'react'

const SIDE = 168

/** Scanners need a light margin, which the paper around it gives. */
export function QrCode({
  text,
  label,
}: {
  text: string
  label: string
}): ReactNode {
  const { size, data } = create(text).modules
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
  )
  return (
    <View role="img" aria-label={label} className="p-2">
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={squares.join('')} fill={colors.ink} />
      </Svg>
    </View>
  )
}
