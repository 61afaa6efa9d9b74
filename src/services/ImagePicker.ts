export interface ImagePicker {
  /**
   * Resolves to the URI of a temporary image that fits in `maxSizePx`, or null on cancellation.
   * Any format is converted: to PNG if it has transparency, and otherwise to PNG or JPEG.
   */
  pickImage(maxSizePx: number): Promise<string | null>;
}
