import { Exact } from './money';

/** Kilograms as a decimal string of up to three places, such as "12.5". */
export type Kilograms = string;

export const toGrams = (weight: Kilograms) =>
  new Exact(weight).times(1000).toNumber();

export const fromGrams = (grams: number | string): Kilograms =>
  new Exact(grams).div(1000).toFixed();

export const sumWeights = (weights: Kilograms[]): Kilograms =>
  weights.reduce((sum, weight) => sum.plus(weight), new Exact(0)).toFixed();
