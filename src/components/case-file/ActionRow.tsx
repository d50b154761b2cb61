import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../layout';

/** The buttons at the foot of a case, with the main one last. */
export function ActionRow({ children }: PropsWithChildren) {
  return (
    <Row wrap style={styles.row}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' } });
