export interface ShareSheet {
  /**
   * Removes its temporary file afterwards. On Android a shared file stays until the
   * next export or launch, because the target reads it after this resolves.
   */
  shareJsonFile(fileName: string, json: string): Promise<'shared' | 'cancelled'>
}

export type PickedDocument =
  | { status: 'picked'; fileName: string; bytes: Uint8Array }
  | { status: 'tooLarge'; fileName: string; sizeBytes: number }
  | { status: 'cancelled' }

export interface DocumentPicker {
  /** A file above `maxSizeBytes` is not read. */
  pickJsonFile(maxSizeBytes: number): Promise<PickedDocument>
}
