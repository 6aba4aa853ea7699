import { Navigator } from 'expo-router'
import { useDeferredValue, useMemo } from 'react'
import { ScreenShownContext } from '@/lib/screen-shown'
import { cn } from '@/lib/theme/cn'
import { Box } from '../elements'
import { SCREENS_KEPT } from './chrome'
import type { ReactNode } from 'react'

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

function Layers(): ReactNode {
  const { state, descriptors } = Navigator.useContext()
  const wanted = useMemo(() => {
    const openKey = state.routes[state.index]?.key
    const layers = state.routes.slice(-SCREENS_KEPT).map(({ key }) => (
      <Layer key={key} isOpen={key === openKey}>
        {descriptors[key]?.render()}
      </Layer>
    ))
    return { state, openKey, layers }
  }, [state, descriptors])
  // The router changes its state within the tap. The next screen is drawn afterwards, in slices.
  const shown = useDeferredValue(wanted)
  return (
    <Box className="flex-1">
      {shown.layers}
      {shown.state !== state && (
        <Box
          aria-hidden
          testID="opening"
          className={cn(
            'absolute inset-x-0 top-0 border-t-[3px] border-brand',
            // A screen on its way out takes no more taps.
            shown.openKey !== wanted.openKey && 'bottom-0',
          )}
        />
      )}
    </Box>
  )
}

/** Apart from `Layers`, because the router's content may be drawn only along with the router. */
function Screens(): ReactNode {
  const { NavigationContent } = Navigator.useContext()
  return (
    <NavigationContent>
      <Layers />
    </NavigationContent>
  )
}

export function ScreenStack(): ReactNode {
  return (
    <Navigator>
      <Screens />
    </Navigator>
  )
}
