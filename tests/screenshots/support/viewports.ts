export const LARGE_VIEWPORT = { width: 390, height: 844 };
export const SMALL_VIEWPORT = { width: 320, height: 568 };
