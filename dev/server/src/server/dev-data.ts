/** Where the dev server's data comes from. */
export abstract class DevData {
  /** The operator's files or folders. With none, the sample league is used. */
  abstract readonly paths: string[];
  abstract readonly seed: string;
  abstract readonly scale: number;
}
