import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../constants/theme';
import { Button } from './Buttons';
import { Notice } from './Notice';

type Query<Data> = { data: Data | undefined; isError: boolean; refetch: () => unknown };

type Props<Data> = { query: Query<Data>; children: (data: Data) => ReactNode };

/** A read that is slow or has failed must never look like an empty log. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  return query.isError || query.data === undefined ? (
    <NotLoaded query={query} />
  ) : (
    children(query.data)
  );
}

export function NotLoaded({ query }: { query: Query<unknown> }): ReactNode {
  if (!query.isError) return <Loading />;
  return (
    <Notice
      icon="alert-circle-outline"
      title="Couldn’t read the log"
      text="Nothing has been changed."
    >
      <Button label="Try again" onPress={query.refetch} />
    </Notice>
  );
}

export function Loading(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={colors.quiet} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flex: 1, padding: 24 } });
