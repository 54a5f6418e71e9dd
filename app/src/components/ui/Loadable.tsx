import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { isRefusal } from '@repfellow/contract';

import { palette, space } from '../../theme';
import { describeFailure } from '../../utils/failures';
import { BlankSlate } from './BlankSlate';
import { PillButton } from './PillButton';

interface Props<Data> {
  query: {
    data: Data | undefined;
    error: Error | null;
    refetch: () => unknown;
  };
  children: (data: Data) => ReactNode;
}

export function Spinner(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      color={palette.accent}
      style={styles.spinner}
    />
  );
}

/** Shows what is known, even after a failed refresh. Only a refusal replaces it. */
export function Loadable<Data>({
  query: { data, error, refetch },
  children,
}: Props<Data>): ReactNode {
  if (isRefusal(error) && error.code !== 'rate_limited') {
    return <BlankSlate icon="eye-off-outline" title={error.message} />;
  }
  if (data !== undefined) return children(data);
  if (!error) return <Spinner />;

  return (
    <BlankSlate
      icon="cloud-offline-outline"
      title="This didn’t load"
      body={describeFailure(error)}
    >
      <PillButton label="Try again" onPress={refetch} />
    </BlankSlate>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xl },
});
