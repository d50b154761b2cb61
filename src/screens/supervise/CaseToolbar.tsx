import ListFilter from 'lucide-react-native/icons/list-filter';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import {
  Column,
  Dialog,
  Dropdown,
  IconButton,
  LinkButton,
  Row,
  SearchField,
  Text,
} from '../../components';
import { useKeys } from '../../hooks';
import type { CaseListing } from './useCaseListing';
import { useFacets, type Facet } from './useFacets';

interface CaseToolbarProps {
  listing: CaseListing;
  /** There is room for the filters beside the search. Otherwise they are in a dialog. */
  roomy: boolean;
}

const chosenLabel = ({ options, value, label }: Facet) =>
  options.find(option => option.value === value)?.label ?? label;

export function CaseToolbar({ listing, roomy }: CaseToolbarProps) {
  const { t } = useTranslation();
  const facets = useFacets(listing.filters);
  const searchBox = useRef<TextInput>(null);
  const [filtering, setFiltering] = useState(false);
  const active = facets.filter(({ value }) => value);
  useKeys({ '/': () => searchBox.current?.focus() });

  const chooserOf = (facet: Facet) => (
    <Dropdown
      key={facet.label}
      {...facet}
      labelHidden
      placeholder={facet.label}
      onChange={listing.change}
    />
  );

  return (
    <Column>
      <Row wrap={roomy}>
        <Column basis={170}>
          <SearchField
            ref={searchBox}
            label={t('desk.cases.search')}
            value={listing.text}
            onChange={listing.setText}
          />
        </Column>
        {roomy ? (
          facets.map(facet => (
            <Column key={facet.label} basis={128} style={styles.facet}>
              {chooserOf(facet)}
            </Column>
          ))
        ) : (
          <IconButton
            raised
            icon={ListFilter}
            tone={active.length > 0 ? 'green' : 'text'}
            label={t('desk.filter.title')}
            onPress={() => setFiltering(true)}
          />
        )}
      </Row>
      {active.length > 0 && (
        <Row spread>
          <Column grow>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {active.map(chosenLabel).join(' · ')}
            </Text>
          </Column>
          <LinkButton label={t('desk.filter.clear')} onPress={listing.clear} />
        </Row>
      )}
      {filtering && (
        <Dialog
          icon={ListFilter}
          title={t('desk.filter.title')}
          cancelLabel={t('desk.filter.done')}
          onClose={() => setFiltering(false)}
        >
          {facets.map(chooserOf)}
        </Dialog>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  facet: { maxWidth: 220 },
});
