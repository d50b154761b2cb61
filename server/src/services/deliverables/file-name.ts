/** References are free text, so this keeps only what is safe in a file's name on any system. */
export const fileStem = (...parts: (string | null | undefined)[]): string =>
  parts
    .join(' ')
    .match(/[\p{L}\p{M}\p{N}]+/gu)
    ?.join('-') ?? 'case';
