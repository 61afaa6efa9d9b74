export interface ImagePicker {
  /** Resolves to the URI of a temporary image that fits in `maxSizePx`, or null on cancellation. */
  pickImage(maxSizePx: number): Promise<string | null>;
}
