import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Dropdown as AnchoredList,
  type IDropdownRef,
} from 'react-native-element-dropdown';
import { useTheme } from '../../hooks';
import { RADIUS, SPACE } from '../../themes';
import { Touchable } from '../buttons';
import { Icon } from '../icons';
import { Text } from '../text';
import type { ChoiceProps } from './ChoiceChips';
import { DropdownOption } from './DropdownOption';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';
import { SearchField } from './SearchField';
import { useFirstFocus } from './useFirstFocus';

export interface DropdownProps<Value> extends ChoiceProps<Value> {
  ref?: Ref<View>;
  icon?: LucideIcon;
  placeholder?: string;
}

const SEARCHABLE_FROM = 12;

// The library's own trigger and rows have no roles, so ours stand in their
// place, and this keeps its trigger out of a browser's tab order.
const UNFOCUSABLE = { inert: true };

export function Dropdown<const Value>({
  ref,
  options,
  value,
  onChange,
  icon,
  placeholder,
  ...field
}: DropdownProps<Value>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const focus = useFirstFocus();
  const listId = useId();
  const anchor = useRef<View>(null);
  const list = useRef<IDropdownRef>(null);
  const [expanded, setExpanded] = useState(false);
  const [upwards, setUpwards] = useState(false);
  const [search, setSearch] = useState('');

  const searchable = options.length >= SEARCHABLE_FROM;
  const chosen = options.find(option => option.value === value);
  const shown = chosen?.label ?? placeholder ?? t('common.choose');
  const listed = options
    .filter(({ label }) =>
      label.toLowerCase().includes(search.trim().toLowerCase()),
    )
    .map(option => ({
      label: option.label,
      chosen: option === chosen,
      ref: option === (chosen ?? options[0]) ? focus.option : undefined,
      choose() {
        list.current?.close();
        onChange(option.value);
      },
    }));

  function open() {
    setSearch('');
    focus.expect();
    anchor.current?.measureInWindow((_x, y) => setUpwards(y > height / 2));
    list.current?.open();
  }

  const renderSearch = () => (
    <View style={styles.search}>
      <SearchField
        ref={focus.search}
        label={t('common.search')}
        hint={listed.length === 0 ? t('common.noMatch') : undefined}
        value={search}
        onChange={setSearch}
        onSubmitEditing={listed[0]?.choose}
      />
    </View>
  );

  return (
    <FieldFrame {...field}>
      <View ref={anchor} collapsable={false}>
        <View
          {...UNFOCUSABLE}
          onFocus={focus.redirect}
          style={StyleSheet.absoluteFill}
        >
          <AnchoredList
            ref={list}
            mode="auto"
            dropdownPosition={upwards ? 'top' : 'auto'}
            inverted={false}
            data={listed}
            labelField="label"
            valueField="label"
            value={chosen?.label}
            onChange={(option: (typeof listed)[number]) => option.choose()}
            onFocus={() => setExpanded(true)}
            onBlur={() => setExpanded(false)}
            search={searchable}
            renderInputSearch={renderSearch}
            renderRightIcon={() => null}
            selectedTextProps={{ style: styles.hidden }}
            flatListProps={{
              id: listId,
              role: 'menu',
              'aria-label': field.label,
              CellRendererComponent: DropdownOption,
              initialNumToRender: SEARCHABLE_FROM,
            }}
            style={styles.fill}
            containerStyle={[
              styles.list,
              { backgroundColor: colors.card, borderColor: colors.outline },
            ]}
          />
        </View>
        <Touchable
          ref={ref}
          role="combobox"
          aria-label={field.label}
          aria-expanded={expanded}
          aria-haspopup="menu"
          aria-controls={listId}
          accessibilityValue={{ text: shown }}
          onPress={open}
        >
          <InputBox
            icon={icon}
            active={expanded}
            invalid={Boolean(field.error)}
            compact={field.labelHidden}
          >
            <Text
              tone={chosen ? 'text' : 'muted'}
              numberOfLines={field.labelHidden ? 1 : 2}
              style={styles.fill}
            >
              {shown}
            </Text>
            <Icon icon={ChevronDown} tone="muted" />
          </InputBox>
        </Touchable>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  list: { overflow: 'hidden', borderRadius: RADIUS.sm, borderWidth: 1 },
  search: { padding: SPACE.sm },
});
