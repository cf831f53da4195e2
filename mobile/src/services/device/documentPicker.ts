export type PickedFileType = 'pdf' | 'csv';

/** A temporary copy of the file that the user chose. The system may purge it. */
export interface PickedFile {
  /** The original's name, with its extension. */
  name: string;
  uri: string;
  byteCount: number;
  readBytes: () => Promise<Uint8Array>;
  deleteCopy: () => void;
}

export interface DocumentPicker {
  /** Opens the system's file browser. Resolves to null when the user cancels or it is already open. */
  pickFile: (type: PickedFileType) => Promise<PickedFile | null>;
}
