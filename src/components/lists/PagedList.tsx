import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWide, type Pages } from '../../hooks';
import { SPACE } from '../../themes';
import { StaleBanner } from '../feedback';
import { Column } from '../layout';
import { Loaded } from '../states';

interface PagedListProps {
  pages: Pages<unknown>;
  toolbar: ReactNode;
  empty: ReactNode;
  /** The table or the cards. */
  children: ReactNode;
}

/** A list from the server under its filters, or why there is none. */
export function PagedList({
  pages: { query, items },
  toolbar,
  empty,
  children,
}: PagedListProps) {
  const wide = useWide();
  return (
    <Column grow gap="md" style={[styles.list, wide && styles.clearOfFoot]}>
      {toolbar}
      <Loaded query={query}>
        {() => (
          <>
            <StaleBanner query={query} />
            {items.length === 0 ? empty : children}
          </>
        )}
      </Loaded>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg },
  clearOfFoot: { paddingBottom: SPACE.md },
});
