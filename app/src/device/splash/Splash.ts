export interface Splash {
  /** The launch screen stays visible until this is called. */
  hide(): void;
}
