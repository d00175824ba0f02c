export interface Identity {
  createUuid(): string;
  /** For example `Redmi 9A`, or null when the system does not report it. */
  getDeviceModel(): string | null;
}
