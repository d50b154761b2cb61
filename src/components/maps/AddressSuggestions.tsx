import type { PlaceMatch } from '@doorproof/domain';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDebounced } from '../../hooks';
import { useGeocodeQuery } from '../../redux/queries/lookup-queries';
import { SIZE, SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Card } from '../cards';
import { Banner } from '../feedback';
import { Divider } from '../layout';
import { Text } from '../text';
import { PrecisionChip } from './PrecisionChip';

interface AddressSuggestionsProps {
  address: string;
  onPick: (match: PlaceMatch) => void;
}

const MOST_SHOWN = 4;

export function AddressSuggestions({
  address,
  onPick,
}: AddressSuggestionsProps) {
  const { t } = useTranslation();
  // `data` keeps the last matches while the next load, so the list doesn't blink at each pause.
  const { data, isError, refetch } = useGeocodeQuery({
    query: { q: useDebounced(address) },
  });

  if (isError) {
    return (
      <Banner
        tone="amber"
        message={t('map.address.failed')}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (data?.results.length === 0) {
    return (
      <Banner
        message={t(
          data.regionLoaded ? 'map.address.noMatch' : 'map.address.noRegion',
        )}
      />
    );
  }
  return (
    <Card quiet flush>
      <Text role="status" variant="caption" tone="muted" style={styles.inset}>
        {t(data ? 'map.address.suggestions' : 'map.address.searching')}
      </Text>
      {data?.results.slice(0, MOST_SHOWN).map((match, rank) => (
        <Fragment key={rank}>
          <Divider />
          <Touchable
            onPress={() => onPick(match)}
            style={[styles.inset, styles.match]}
          >
            <Text variant="small">{match.label}</Text>
            <PrecisionChip precision={match.precision} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  match: {
    minHeight: SIZE.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
});
