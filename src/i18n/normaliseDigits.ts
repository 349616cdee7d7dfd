const devanagariDigits = '०१२३४५६७८९';

/** Replaces the Devanagari digits that a Hindi keyboard types with ASCII digits. */
export function normaliseDigits(text: string): string {
  return text.replace(/[०-९]/g, (digit) => String(devanagariDigits.indexOf(digit)));
}
