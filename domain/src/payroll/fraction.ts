/** An exact non-negative number. Both parts are integers. */
export interface Fraction {
  numerator: number;
  denominator: number;
}

export const ZERO: Readonly<Fraction> = { numerator: 0, denominator: 1 };

/** Adds `fractions` exactly and rounds the sum half up. */
export function roundSum(fractions: readonly Fraction[]): number {
  // A period's numerators stay below 2^53 at the largest rate. Their common denominator may not.
  const numeratorsByDenominator = new Map<number, number>();
  for (const { numerator, denominator } of fractions) {
    if (numerator > 0) {
      const subtotal = numeratorsByDenominator.get(denominator) ?? 0;
      numeratorsByDenominator.set(denominator, subtotal + numerator);
    }
  }

  let sumNumerator = 0n;
  let sumDenominator = 1n;
  for (const [denominator, numerator] of numeratorsByDenominator) {
    sumNumerator = sumNumerator * BigInt(denominator) + BigInt(numerator) * sumDenominator;
    sumDenominator *= BigInt(denominator);
  }

  return Number((2n * sumNumerator + sumDenominator) / (2n * sumDenominator));
}
