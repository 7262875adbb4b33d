/** Metro resolves a database file to an asset id. */
declare module '*.db' {
  const assetId: number;
  export default assetId;
}
