import { useServices } from './useServices';

/** Resolves a catalog image `url`, which may be relative to the API address. */
export function useImageUri(url: string | undefined): string | undefined {
  const { server } = useServices();
  return url?.startsWith('/') ? server.baseUrl + url : url;
}
