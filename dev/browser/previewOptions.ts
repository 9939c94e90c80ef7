const OPTION_NAMES = ['notifications', 'remotePush', 'offer', 'musicLibrary', 'serverUrl'] as const;

type OptionName = (typeof OPTION_NAMES)[number];

/** Remembers the options in the page's query string, which navigation would otherwise drop. */
export function savePreviewOptionsFromUrl(): void {
  const query = new URLSearchParams(location.search);
  for (const name of OPTION_NAMES) {
    const value = query.get(name);
    if (value !== null) writePreviewOption(name, value);
  }
}

export function readPreviewOption(name: OptionName): string | null {
  return localStorage.getItem(`dev/${name}`);
}

export function writePreviewOption(name: OptionName, value: string): void {
  localStorage.setItem(`dev/${name}`, value);
}
