import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import type {CountryCode} from 'libphonenumber-js';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {SearchField} from '../../components/SearchField';
import {SheetHeader} from '../../components/SheetHeader';
import {StatusMessage} from '../../components/StatusMessage';
import {Touchable} from '../../components/Touchable';
import {useLocale} from '../../context/LocaleProvider';
import {useBottomInset} from '../../hooks/useBottomInset';
import {sizes, spacing} from '../../theme';
import {type Country, listCountries, searchCountries} from './countries';

interface CountryListProps {
  selectedCode: CountryCode;
  onSelect: (code: CountryCode) => void;
  onClose: () => void;
}

// The distance from an ASCII capital to its regional indicator symbol. Two of those form a flag.
const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;

const getFlagEmoji = (code: CountryCode): string =>
  String.fromCodePoint(
    ...[...code].map(
      letter => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET,
    ),
  );

export const CountryList = ({
  selectedCode,
  onSelect,
  onClose,
}: CountryListProps) => {
  const {t} = useTranslation('auth');
  const {languageTag} = useLocale();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const countries = useMemo(() => listCountries(languageTag), [languageTag]);

  const renderCountry = ({
    item: {code, name, callingCode},
  }: {
    item: Country;
  }) => (
    <Touchable onPress={() => onSelect(code)} style={styles.row}>
      <AppText
        aria-hidden
        allowFontScaling={false}
        variant="title"
        style={styles.flag}>
        {getFlagEmoji(code)}
      </AppText>
      <View style={styles.text}>
        <AppText style={styles.name}>{name}</AppText>
        {code === selectedCode && <Icon name="check" color="primary" />}
        <AppText variant="bodyStrong" color="textSecondary">
          +{callingCode}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <>
      <View style={styles.header}>
        <SheetHeader title={t('country.title')} onClose={onClose} />
        <SearchField
          label={t('country.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetFlatList
        data={searchCountries(countries, query)}
        keyExtractor={({code}: Country) => code}
        renderItem={renderCountry}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: bottomInset}}
        ListEmptyComponent={
          <View style={styles.empty}>
            <StatusMessage
              icon="earth"
              title={t('country.emptyTitle')}
              message={t('country.emptyMessage')}
            />
          </View>
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: {paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm},
  row: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  flag: {flexShrink: 0},
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.gap,
  },
  name: {flexGrow: 1},
  empty: {padding: spacing.gutter},
});
