/** A mail as the panel shows it. */
export interface Letter {
  id: string;
  to: string;
  subject: string;
  text: string;
  files: { name: string; url: string }[];
}
