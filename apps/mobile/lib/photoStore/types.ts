/** The app's own copies of photos. Records hold a copy's name, and resolve it when it is used. */
export interface PhotoStore {
  keep(sourceUri: string, name: string): Promise<void>;
  /** An address to show or upload. Immediate on phones; the browser may have to read it first. */
  uriOf(name: string): string | Promise<string>;
  /** Does nothing if there is no such photo. */
  remove(name: string): Promise<void>;
  list(): Promise<string[]>;
}
