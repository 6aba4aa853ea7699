import { Navigator } from 'expo-router'
import { cloneElement, useDeferredValue, useMemo, useState } from 'react'
import { ScreenShownContext } from '@/lib/screen-shown'
import { useStore } from '@/lib/store'
import { cn } from '@/lib/theme/cn'
import { Box } from '../elements'
import { comingMoves, paintTapsBeforeMoving } from './coming-moves'
import { keptPlaces, placesOf } from './screen-places'
import type { ReactNode } from 'react'
import type { ScreenStackProps } from './screen-stack'

paintTapsBeforeMoving()

function Layer({
  isOpen,
  children,
}: {
  isOpen: boolean
  children: ReactNode
}): ReactNode {
  return (
    <Box
      aria-hidden={!isOpen}
      // Under `display: none` a list finds that its rows have no height, and draws them all.
      className={cn(
        'absolute inset-0 bg-paper',
        !isOpen && 'invisible [content-visibility:hidden]',
      )}
    >
      <ScreenShownContext value={isOpen}>{children}</ScreenShownContext>
    </Box>
  )
}

function Layers({ isTab }: ScreenStackProps): ReactNode {
  const { state, descriptors } = Navigator.useContext()
  const [known, setKnown] = useState(() => ({
    state,
    places: placesOf(state.routes, new Map(), isTab),
  }))
  if (known.state !== state)
    setKnown({ state, places: placesOf(state.routes, known.places, isTab) })
  const { places } = known
  const wanted = useMemo(() => {
    const openKey = state.routes[state.index]?.key
    const layers = keptPlaces(places).map(([place, key]) => {
      const screen = descriptors[key]?.render()
      return (
        <Layer key={place} isOpen={key === openKey}>
          {/* The router keys a screen by its visit, which would start it afresh. */}
          {screen && cloneElement(screen, { key: place })}
        </Layer>
      )
    })
    return { state, openKey, layers }
  }, [state, descriptors, places])
  // The router changes its state in one task. The next screen is drawn afterwards, in slices.
  const shown = useDeferredValue(wanted)
  const moves = useStore(comingMoves)
  const isLeaving =
    shown.openKey !== wanted.openKey ||
    moves.some(({ kind }) => kind !== 'setParams')
  return (
    <Box className="flex-1">
      {shown.layers}
      {(moves.length > 0 || shown.state !== state) && (
        <Box
          aria-hidden
          testID="opening"
          className={cn(
            'absolute inset-x-0 top-0 border-t-[3px] border-brand',
            // A screen on its way out takes no more taps.
            isLeaving && 'bottom-0',
          )}
        />
      )}
    </Box>
  )
}

/** Apart from `Layers`, because the router's content may be drawn only along with the router. */
function Screens(props: ScreenStackProps): ReactNode {
  const { NavigationContent } = Navigator.useContext()
  return (
    <NavigationContent>
      <Layers {...props} />
    </NavigationContent>
  )
}

export function ScreenStack(props: ScreenStackProps): ReactNode {
  return (
    <Navigator>
      <Screens {...props} />
    </Navigator>
  )
}
