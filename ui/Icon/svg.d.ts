/** A Material Symbols file, imported as its path data. */
declare module '*.svg' {
  const path: string;
  export default path;
}
