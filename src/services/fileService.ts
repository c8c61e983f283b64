interface OutgoingFile {
  fileName: string;
  mimeType: string;
  /** The text in order, split so that no native call carries all of it. */
  chunks: readonly string[];
}

export type PickResult =
  | { status: 'read'; text: string }
  | { status: 'cancelled' }
  | { status: 'tooLarge' }
  | { status: 'notText' };

export interface FileService {
  /** Resolves to false if the user dismisses the share sheet. Rejects on failure. */
  shareTextFile(file: OutgoingFile): Promise<boolean>;
  /** Reads the picked file as UTF-8, unless it exceeds `maxBytes`. Rejects on failure. */
  pickTextFile(maxBytes: number): Promise<PickResult>;
  /** Deletes the copies that sharing and picking left in the app's cache. */
  deleteTemporaryFiles(): Promise<void>;
}
