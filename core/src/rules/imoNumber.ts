const CHECK_DIGIT_WEIGHTS = [7, 6, 5, 4, 3, 2];

/** Computes the check digit from the first six digits of `digits`. */
export function computeImoCheckDigit(digits: string): number {
  const weightedSum = CHECK_DIGIT_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * Number(digits[index]),
    0,
  );
  return weightedSum % 10;
}

/** Removes whitespace and an "IMO" prefix, and converts full-width characters to ASCII. */
export function normalizeImoNumber(input: string): string {
  return input.normalize('NFKC').replace(/\s/g, '').replace(/^IMO/i, '');
}

/** Returns the seven digits of `input`, or null when its length or check digit is wrong. */
export function parseImoNumber(input: string): string | null {
  const digits = normalizeImoNumber(input);
  const isValid = /^\d{7}$/.test(digits) && computeImoCheckDigit(digits) === Number(digits[6]);
  return isValid ? digits : null;
}
