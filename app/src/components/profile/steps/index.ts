import { aboutYou } from './aboutYou';
import { gymAndBio } from './gymAndBio';
import { times } from './times';
import { training } from './training';

export const PROFILE_STEPS = {
  1: aboutYou,
  2: training,
  3: times,
  4: gymAndBio,
};

export type StepNumber = keyof typeof PROFILE_STEPS;
