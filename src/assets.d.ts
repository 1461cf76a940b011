// Metro turns an imported asset into the number it is registered under.
declare module '*.wav' {
  const asset: number;
  export default asset;
}
