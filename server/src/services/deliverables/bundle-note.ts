import { isFinal } from '@doorproof/domain';
import type { Dossier } from './dossier';

/** The README.txt inside a bundle. */
export const bundleNote = (dossier: Dossier, publicUrl: string): string => `\
Sealed evidence of case ${dossier.case.reference}, from ${dossier.agency.name}
${isFinal(dossier.case) ? '' : '\nNOT FINAL: the agency had not signed this case off when it was sealed.\n'}
  report.pdf      The report
  record.json     The case, and each attempt's answers, position and flags
  history.json    Who did what to the case, and when
  files/          The photos and documents, as the phone sent them
  SHA256SUMS      The SHA-256 of each file above, and of this note
  SHA256SUMS.sig  The Ed25519 signature of SHA256SUMS

TO CHECK IT IN A BROWSER

Drop the zip on ${new URL('/desk/check/', publicUrl).href}
The page needs no sign-in and uploads nothing.

TO CHECK IT IN A TERMINAL

Save the agency's public key, ${new URL('/evidence-key.pem', publicUrl).href}
Then, in the unpacked folder, with OpenSSL 3 or later:

  openssl pkeyutl -verify -pubin -inkey evidence-key.pem -rawin -in SHA256SUMS -sigfile SHA256SUMS.sig
  sha256sum -c SHA256SUMS

The first must print "Signature Verified Successfully", and the second "OK" for
every file. A file that SHA256SUMS does not list is not part of the evidence.

A forger could rewrite this note too, so use these two addresses only if you
already know them to be the agency's.

The seal shows that nothing has changed since the agency's server received it.
It does not show that the phone told the truth.
`;
