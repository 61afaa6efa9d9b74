export interface Sharing {
  /** Opens the system share sheet. */
  shareText(title: string, text: string): Promise<void>;
  /** Opens the mail app. Rejects when the device has none. */
  composeMail(address: string, subject: string, body: string): Promise<void>;
}
