// Importing one function by its path keeps the rest of the package out of the bundle.
declare module 'twitter-text/dist/extractUrlsWithIndices' {
  export { extractUrlsWithIndices as default } from 'twitter-text';
}
