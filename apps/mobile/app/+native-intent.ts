import { isReceivedFileUrl } from '@/ports/files';

/** Stops expo-router from treating a file that another app sends as a route. */
export function redirectSystemPath(link: { path: string; initial: boolean }): string | null {
  if (!isReceivedFileUrl(link.path)) return link.path;
  return link.initial ? '/' : null;
}
