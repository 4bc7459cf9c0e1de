import { z } from 'zod';

import { Exact, field, type Kilograms, LIMITS } from '../core';

const MOST_KG = '50000';
const MOST_PIECES = 100_000;

const dimension = field.wholeNumber(1, 2000);

/** The weight and dimensions are those of one piece. */
const packageLineInput = z.object({
  count: field.wholeNumber(1, MOST_PIECES),
  weightKg: field
    .decimal(3, MOST_KG)
    .refine(weight => new Exact(weight).gt(0), 'Must be above zero'),
  lengthCm: dimension,
  widthCm: dimension,
  heightCm: dimension,
  description: field.optionalText(LIMITS.noteLength).default(''),
});

export type PackageLine = z.output<typeof packageLineInput>;
type Measured = Omit<PackageLine, 'description'>;

const piecesIn = (lines: Measured[]) =>
  lines.reduce((sum, line) => sum + line.count, 0);

const actualWeightOf = (lines: Measured[]) =>
  Exact.sum(0, ...lines.map(line => Exact.mul(line.weightKg, line.count)));

const onceLinesAreValid = ({ issues }: { issues: unknown[] }) =>
  issues.length === 0;

export const packageLinesInput = z
  .array(packageLineInput, 'Add a package')
  .min(1, 'Add a package')
  .max(LIMITS.packageLines, `Use at most ${LIMITS.packageLines} lines`)
  .refine(lines => actualWeightOf(lines).lte(MOST_KG), {
    error: `Together the packages can’t weigh more than ${MOST_KG} kg`,
    when: onceLinesAreValid,
  })
  .refine(lines => piecesIn(lines) <= MOST_PIECES, {
    error: `A shipment holds at most ${MOST_PIECES} pieces`,
    when: onceLinesAreValid,
  });

interface PackageTotals {
  pieces: number;
  actualWeightKg: Kilograms;
  volumetricWeightKg: Kilograms;
  chargeableWeightKg: Kilograms;
}

/** Rounds up to half a kilogram once, after summing and comparing. */
export function weighPackages(
  lines: Measured[],
  volumetricDivisor: number,
): PackageTotals {
  const actual = actualWeightOf(lines);
  const volumetric = Exact.sum(
    0,
    ...lines.map(line =>
      Exact.mul(line.lengthCm * line.widthCm * line.heightCm, line.count),
    ),
  ).div(volumetricDivisor);
  return {
    pieces: piecesIn(lines),
    actualWeightKg: actual.toFixed(),
    volumetricWeightKg: volumetric.toDecimalPlaces(3, Exact.ROUND_UP).toFixed(),
    chargeableWeightKg: Exact.max(actual, volumetric)
      .toNearest('0.5', Exact.ROUND_UP)
      .toFixed(),
  };
}
