import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {TextField} from '../../components/TextField';
import {spacing} from '../../theme';
import type {ProfileFormValues} from './profileForm';
import {
  addSpecialties,
  getSuggestions,
  MAX_SPECIALTY_COUNT,
  validateSpecialties,
} from './specialties';
import {SpecialtyChip} from './SpecialtyChip';

interface SpecialtiesFieldProps {
  control: Control<ProfileFormValues>;
}

export const SpecialtiesField = ({control}: SpecialtiesFieldProps) => {
  const {t} = useTranslation('profile');
  const {field: listField} = useController({
    control,
    name: 'specialties',
    rules: {deps: 'specialtyDraft'},
  });
  const {field: draftField, fieldState: draftState} = useController({
    control,
    name: 'specialtyDraft',
    rules: {
      validate: (draft, {specialties}) =>
        validateSpecialties(addSpecialties(specialties, draft)),
    },
  });
  const specialties = listField.value;
  const suggestions = getSuggestions(specialties, draftField.value);

  const handleAdd = (text: string): void => {
    const nextSpecialties = addSpecialties(specialties, text);
    // Invalid text stays in the input, which already shows its error.
    if (validateSpecialties(nextSpecialties) === undefined) {
      draftField.onChange('');
      listField.onChange(nextSpecialties);
    }
  };

  const handleRemove = (specialty: string): void =>
    listField.onChange(specialties.filter(other => other !== specialty));

  return (
    <Card style={styles.card}>
      <TextField
        ref={draftField.ref}
        label={t('specialties.label')}
        placeholder={t('specialties.placeholder')}
        counter={t('form.counter', {
          current: specialties.length,
          limit: MAX_SPECIALTY_COUNT,
        })}
        value={draftField.value}
        onChangeText={draftField.onChange}
        onSubmitEditing={() => handleAdd(draftField.value)}
        submitBehavior={draftField.value ? 'submit' : 'blurAndSubmit'}
        errorMessage={draftState.error?.message}
        trailing={
          <Button
            label={t('specialties.add')}
            variant="tonal"
            isDisabled={!draftField.value.trim() || draftState.invalid}
            onPress={() => handleAdd(draftField.value)}
          />
        }
      />
      {specialties.length > 0 && (
        <View style={styles.chips}>
          {specialties.map(specialty => (
            <SpecialtyChip
              key={specialty}
              specialty={specialty}
              action="remove"
              onPress={() => handleRemove(specialty)}
            />
          ))}
        </View>
      )}
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <AppText role="heading" variant="caption" color="textSecondary">
            {t('specialties.suggestions')}
          </AppText>
          <View style={styles.chips}>
            {suggestions.map(suggestion => (
              <SpecialtyChip
                key={suggestion}
                specialty={suggestion}
                action="add"
                onPress={() => handleAdd(suggestion)}
              />
            ))}
          </View>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  suggestions: {gap: spacing.xs, marginTop: spacing.xs},
});
