export interface Mail {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves once the mail has been taken for delivery. Call it from a job, so that a failure is retried. */
  send(mail: Mail): Promise<void>;
}
