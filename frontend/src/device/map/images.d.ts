declare module '*.png' {
  /** Metro's asset id. It picks the 1x, 2x or 3x file for the screen. */
  const assetId: number;
  export default assetId;
}
