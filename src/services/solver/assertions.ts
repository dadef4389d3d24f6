import { RANGES, type Range } from '../../config/limits';
import type { SolverCandidate } from './types';

export function assertInteger(name: string, value: number, { min, max }: Range): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} must be an integer in [${min}, ${max}], received ${value}`);
  }
}

export function assertCandidate(candidate: SolverCandidate): void {
  assertInteger('minutes', candidate.minutes, RANGES.minutes);
  assertInteger('points', candidate.points, RANGES.points);
  assertInteger('maxCount', candidate.maxCount, RANGES.count);
  assertInteger('minCount', candidate.minCount ?? 0, { min: 0, max: candidate.maxCount });
}
