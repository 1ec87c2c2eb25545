import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SPACING } from '../../constants/theme.constants';

/** A card for rows that have their own vertical padding. */
export function RowCard({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <Card title={title}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
});
