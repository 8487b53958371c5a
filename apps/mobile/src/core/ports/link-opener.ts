export interface LinkOpener {
  /** Opens the URL in its associated app or a browser. Rejects when nothing can open it. */
  openLink(url: string): Promise<void>;
}
