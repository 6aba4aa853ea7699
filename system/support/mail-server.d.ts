export function startMailServer(atEnd?: (close: () => void) => void): Promise<{
  url: string
  state: 'up' | 'down' | 'stalling'
  received: Array<string>
  turnedAway: number
}>
