export interface CompressionOptions {
  maxDimension: number;
  /** From 0 to 1. iOS ignores a value that a 32-bit float cannot hold exactly. */
  quality: number;
}

export interface ImageCompressor {
  /**
   * Returns the path of a temporary, upright JPEG that keeps the input's EXIF. Transparency may turn black.
   * Android returns `sourcePath` itself when the result would be larger. iOS crashes on undecodable input.
   */
  compressImage(sourcePath: string, options: CompressionOptions): Promise<string>;
}
