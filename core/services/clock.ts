export interface Clock {
  getNow(): Date;
  /** Returns an IANA name, such as "America/Los_Angeles". */
  getTimeZone(): string;
}
