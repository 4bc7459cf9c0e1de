import { z } from 'zod';

import { countOf, formatWeight, type Region, sumWeights } from '../core';

/** What a pickup, a sheet or a manifest carries: pieces and actual weight. */
export const cargoSchema = z.object({
  shipmentIds: z.array(z.string()),
  totalPackages: z.int(),
  totalWeightKg: z.string(),
});

export type Cargo = z.output<typeof cargoSchema>;

export const cargoOf = (
  shipments: { id: string; pieces: number; actualWeightKg: string }[],
): Cargo => ({
  shipmentIds: shipments.map(({ id }) => id),
  totalPackages: shipments.reduce((sum, { pieces }) => sum + pieces, 0),
  totalWeightKg: sumWeights(shipments.map(one => one.actualWeightKg)),
});

export const formatPieces = (count: number) => countOf(count, 'pc');

/** "16 pcs · 316.5 kg" */
export const formatCargo = (cargo: Cargo, region: Pick<Region, 'country'>) =>
  `${formatPieces(cargo.totalPackages)} · ${formatWeight(cargo.totalWeightKg, region)}`;

export const joinCargo = (parts: Cargo[]): Cargo => ({
  shipmentIds: parts.flatMap(part => part.shipmentIds),
  totalPackages: parts.reduce((sum, part) => sum + part.totalPackages, 0),
  totalWeightKg: sumWeights(parts.map(part => part.totalWeightKg)),
});
