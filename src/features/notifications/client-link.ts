/** A login may hold several companies, and the app opens the one that is named. */
export function clientLink(origin: string, clientId?: string | null): string {
  return `${origin}/app/client${clientId ? `?company=${clientId}` : ''}`
}
