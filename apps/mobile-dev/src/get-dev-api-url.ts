/** `npm run dev` runs the server on the same host as Metro, and passes its port. */
export function getDevApiUrl(hostname: string): string {
  return `http://${hostname}:${String(process.env.EXPO_PUBLIC_SERVER_PORT)}`;
}
