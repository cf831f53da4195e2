export interface Size {
  width: number;
  height: number;
}

/** An upright JPEG with no metadata, in a temporary file. */
export interface LocalImage extends Size {
  uri: string;
}

/** The steps apply in the order of these fields, to the image as EXIF orients it. */
export interface ImageTransform {
  /** Clockwise, in multiples of 90. */
  rotationDegrees?: number;
  /** Whole pixels, inside the rotated image. */
  crop?: Size & { originX: number; originY: number };
  resize?: Size;
  /** From 0 to 1. */
  jpegQuality: number;
}

export interface ImageProcessor {
  transformImage: (uri: string, transform: ImageTransform) => Promise<LocalImage>;
  /** Deletes a temporary file of the camera, the photo library or `transformImage`. */
  deleteImage: (uri: string) => void;
}
