export interface Clipboard {
  readText(): Promise<string>;
}
