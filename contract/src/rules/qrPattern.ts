/** Splits a pattern so that each name stands between two literals, which may be empty. */
export function readPattern(pattern: string): { literals: string[]; names: string[] } {
  const parts = pattern.split(/\{(\w+)\}/);
  return {
    literals: parts.filter((_, index) => index % 2 === 0),
    names: parts.filter((_, index) => index % 2 === 1),
  };
}

// Label printers capitalise text to make a smaller code. Folding only ASCII keeps every offset true.
const foldCase = (text: string) => text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());

/** A part of an address, without a query or fragment that the pattern does not mention. */
function readAddressPart(part: string, pattern: string): string {
  const [own = ''] = part.split(pattern.includes('?') ? /[&#]/ : /[?#]/, 1);
  try {
    return decodeURIComponent(own);
  } catch {
    // A tag such as "50%" that was printed without escaping.
    return own;
  }
}

/**
 * What each `{name}` stands for in the text, or `null` where the text does not fit. A placeholder
 * takes at least one character and ends at the first place where the next literal fits. That choice
 * never loses a match, so the text is read once from left to right, with no backtracking.
 */
export function matchPattern(pattern: string, text: string): Map<string, string> | null {
  const { literals, names } = readPattern(pattern);
  const [opening = '', ...closings] = literals.map(foldCase);
  const folded = foldCase(text);
  if (!folded.startsWith(opening)) return null;

  const isAddress = pattern.includes('://');
  const parts = new Map<string, string>();
  let start = opening.length;
  for (const [index, name] of names.entries()) {
    const closing = closings[index] ?? '';
    const isLast = index === names.length - 1;
    const end = isLast ? text.length - closing.length : folded.indexOf(closing, start + 1);
    if (end <= start || !folded.startsWith(closing, end)) return null;
    const part = text.slice(start, end);
    parts.set(name, isAddress ? readAddressPart(part, pattern) : part);
    start = end + closing.length;
  }
  return start === text.length ? parts : null;
}
