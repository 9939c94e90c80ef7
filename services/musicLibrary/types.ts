export interface ScanOptions {
  signal: AbortSignal;
  onProgress: (scannedCount: number, totalCount: number) => void;
}

export interface MusicLibrary {
  /** False in a build without the native module. */
  readonly isAvailable: boolean;
  /** Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /** After `options.signal` aborts, resolves with the names read so far. */
  listArtistNames(options: ScanOptions): Promise<string[]>;
}
