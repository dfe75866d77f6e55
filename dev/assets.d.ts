// Metro resolves an imported asset to a value that Asset.fromModule() accepts.
declare module '*.jpg' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.wasm' {
  const assetModule: number;
  export default assetModule;
}
