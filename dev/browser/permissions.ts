/** Open the preview with `?deny=camera` or `?deny=library` to see a refused permission. */
export async function requestFakePermission(name: 'camera' | 'library'): Promise<boolean> {
  return !new URLSearchParams(window.location.search).getAll('deny').includes(name);
}
