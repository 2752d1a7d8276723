declare module '*.svg' {
  /** Metro's asset id, accepted by expo-image as `source`. */
  const assetId: number;
  export default assetId;
}
