export interface ContentSource {
  /**
   * Resolves to the published bundle as unparsed text, or to `null` if no
   * address is configured. Rejects if the download fails.
   */
  fetchBundleJson(): Promise<string | null>;
}
