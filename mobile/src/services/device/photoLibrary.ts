export interface PhotoLibrary {
  /** The URIs of the chosen images, in any format; none after a cancel. It needs no permission. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
}
