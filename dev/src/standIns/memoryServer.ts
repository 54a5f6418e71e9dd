import {
  type Backend,
  backendOver,
  type ParsedInput,
  parseInput,
  Refusal,
  type RouteName,
  routeOf,
  type RouteOutput,
} from '@repfellow/contract';

import { SAMPLE_ME } from './samples';

export type Answers = {
  [Name in RouteName]: (
    input: ParsedInput<Name>
  ) => RouteOutput<Name> | Promise<RouteOutput<Name>>;
};

export interface MemoryServer {
  api: Backend;
  /** A test replaces an entry to shape or fail that route. */
  answers: Partial<Answers>;
  calls: { name: RouteName; input: unknown }[];
}

/** The server's routes in memory. Inputs and answers are held to the contract. */
export function memoryServer(): MemoryServer {
  const answers: Partial<Answers> = { getMe: () => SAMPLE_ME };
  const calls: MemoryServer['calls'] = [];
  const api = backendOver(async (name, input) => {
    calls.push({ name, input });
    const answer = answers[name] as ((input: unknown) => unknown) | undefined;
    if (!answer)
      throw new Refusal('not_found', 'There is nothing at this address.');
    return routeOf(name).output.parse(
      await answer(parseInput(routeOf(name).input, input))
    );
  });
  return { api, answers, calls };
}
