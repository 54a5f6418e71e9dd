import { LIMITS } from '../limits';

/** This year minus the birth year. The year is UTC's, so everyone sees the same age. */
export function ageOf(birthYear: number, now: Date): number {
  return now.getUTCFullYear() - birthYear;
}

/** A year alone can't tell whether this year's 18th birthday has come. */
export function mustConfirmAdult(birthYear: number, now: Date): boolean {
  return ageOf(birthYear, now) === LIMITS.age.min;
}

export interface AgeProblem {
  field: 'birthYear' | 'confirmsAdult';
  message: string;
}

export function ageProblem(
  { birthYear, confirmsAdult }: { birthYear: number; confirmsAdult?: boolean },
  now: Date
): AgeProblem | null {
  const { min, max } = LIMITS.age;
  const age = ageOf(birthYear, now);
  if (!Number.isInteger(age) || age < 0 || age > max) {
    return {
      field: 'birthYear',
      message: 'Enter the year you were born, such as 1995.',
    };
  }
  if (age < min) {
    return {
      field: 'birthYear',
      message: `You must be ${min} or older to use Repfellow.`,
    };
  }
  if (mustConfirmAdult(birthYear, now) && !confirmsAdult) {
    return {
      field: 'confirmsAdult',
      message: `Confirm that you are ${min} or older.`,
    };
  }
  return null;
}
