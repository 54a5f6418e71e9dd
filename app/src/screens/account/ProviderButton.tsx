import type { ReactElement } from 'react';
import { PROVIDER_NAMES, type SocialProvider } from '@repfellow/contract';

import { PillButton } from '../../components/ui';
import { useAttempt } from '../../hooks/useAttempt';
import { services } from '../../services';
import { enterAccount } from '../../store/login';

/** Draws nothing for a provider that this build is not set up for. */
export function ProviderButton({
  provider,
}: {
  provider: SocialProvider;
}): ReactElement | null {
  const prove = services().social[provider];
  const signIn = useAttempt(async () => {
    const proof = await prove?.();
    if (!proof) return;
    await enterAccount(
      await services().auth.signInWithProvider({ provider, ...proof })
    );
  });
  if (!prove) return null;

  return (
    <PillButton
      kind="plain"
      icon={`logo-${provider}`}
      label={`Continue with ${PROVIDER_NAMES[provider]}`}
      busy={signIn.busy}
      onPress={signIn.run}
    />
  );
}
