export interface Credential {
  bearer: string;
  /** How long to go on using it. */
  lifeMs: number;
}

export type WithCredential = <Answer>(
  call: (bearer: string) => Promise<Answer>,
  saysExpired: (answer: Answer) => boolean
) => Promise<Answer>;

/**
 * Shares one credential between all calls. A call that finds it expired runs
 * once more with a new one; a thousand such calls still renew it only once.
 */
export function sharedCredential(
  issue: () => Promise<Credential>
): WithCredential {
  let current: { bearer: string; until: number } | undefined;
  let renewal: Promise<string> | undefined;

  async function bearerOtherThan(expired?: string): Promise<string> {
    if (current?.bearer === expired) current = undefined;
    if (current && Date.now() < current.until) return current.bearer;

    renewal ??= issue()
      .then(({ bearer, lifeMs }) => {
        current = { bearer, until: Date.now() + lifeMs };
        return bearer;
      })
      .finally(() => (renewal = undefined));
    return renewal;
  }

  return async (call, saysExpired) => {
    const bearer = await bearerOtherThan();
    const answer = await call(bearer);
    return saysExpired(answer) ? call(await bearerOtherThan(bearer)) : answer;
  };
}
