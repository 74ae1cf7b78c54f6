/** Row-major, non-premultiplied RGBA pixels, 4 bytes each. */
export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8Array;
}
