/** Ignores case and surrounding spaces, quotes and punctuation, which phone keyboards add. */
export function isDeletionConfirmed(text) {
  return /^[\s"'„“”‚‘’]*delete[\s"'“”‘’.!]*$/i.test(text.normalize('NFKC'));
}
