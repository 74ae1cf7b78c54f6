// Metro resolves an imported image to its asset identifier.
declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module '*.webp' {
  const assetId: number;
  export default assetId;
}
