declare module '*.css';

declare module '*.png' {
  const assetId: number;
  export default assetId;
}

declare module 'zxing-wasm/reader/zxing_reader.wasm' {
  const assetId: number;
  export default assetId;
}
