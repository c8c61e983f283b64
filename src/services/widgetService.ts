export interface WidgetService {
  /** Resolves to the JSON that the widgets read, or to an empty string if there is none. */
  readSnapshot(): Promise<string>;
  /** Replaces the snapshot and redraws every widget. */
  writeSnapshot(json: string): Promise<void>;
}
