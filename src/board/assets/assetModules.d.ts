// Metro resolves an asset to a registry number, and Vite to a URL.

declare module '*.ttf' {
  const source: number | string;
  export default source;
}

declare module '*.jpg' {
  const source: number | string;
  export default source;
}

declare module '*.png' {
  const source: number | string;
  export default source;
}
