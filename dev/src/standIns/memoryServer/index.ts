import {
  type Backend,
  backendOver,
  nothing,
  parseInput,
  type RouteName,
  routeOf,
} from '@repfellow/contract';

import { ownAnswers } from './own';
import { peopleAnswers } from './people';
import { type Answers, emptyRecords, type Records } from './records';
import { sessionAnswers } from './sessions';

export interface MemoryServer {
  api: Backend;
  records: Records;
  /** A test replaces an entry to delay or fail that route. */
  answers: Answers;
  calls: { name: RouteName; input: unknown }[];
}

/** Every route, in memory and for one member. Inputs and answers are held to the contract. */
export function memoryServer(): MemoryServer {
  const records = emptyRecords();
  const answers: Answers = {
    ...ownAnswers(records),
    ...peopleAnswers(records),
    ...sessionAnswers(records),
  };
  const calls: MemoryServer['calls'] = [];
  const api = backendOver(async (name, given) => {
    calls.push({ name, input: given });
    const { input, output } = routeOf(name);
    const answer = await (answers[name] as (input: unknown) => unknown)(
      parseInput(input, given)
    );
    return output === nothing ? {} : output.parse(answer);
  });
  return { api, records, answers, calls };
}
