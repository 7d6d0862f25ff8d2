/** A font file, as Metro bundles it. */
declare module '*.ttf' {
  const asset: number;
  export default asset;
}
