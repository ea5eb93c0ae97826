import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Card} from '../../components/Card';
import {TextField} from '../../components/TextField';
import {spacing} from '../../theme';
import {validateDisplayName} from '../auth/displayName';
import {
  countBioCharacters,
  MAX_BIO_LENGTH,
  type ProfileFormValues,
  validateBio,
  validateExperienceYears,
} from './profileForm';

interface AboutFieldsProps {
  control: Control<ProfileFormValues>;
}

export const AboutFields = ({control}: AboutFieldsProps) => {
  const {t} = useTranslation('profile');
  const name = useController({
    control,
    name: 'displayName',
    rules: {validate: validateDisplayName},
  });
  const bio = useController({
    control,
    name: 'bio',
    rules: {validate: validateBio},
  });
  const experience = useController({
    control,
    name: 'experienceYears',
    rules: {validate: validateExperienceYears},
  });

  // No input has a `maxLength`, which would truncate pasted text without a message.
  return (
    <Card style={styles.card}>
      <TextField
        ref={name.field.ref}
        label={t('form.nameLabel')}
        value={name.field.value}
        onChangeText={name.field.onChange}
        errorMessage={name.fieldState.error?.message}
        autoCapitalize="words"
        autoComplete="name"
      />
      <TextField
        ref={bio.field.ref}
        label={t('form.bioLabel')}
        placeholder={t('form.bioPlaceholder')}
        counter={t('form.counter', {
          current: countBioCharacters(bio.field.value),
          limit: MAX_BIO_LENGTH,
        })}
        value={bio.field.value}
        onChangeText={bio.field.onChange}
        errorMessage={bio.fieldState.error?.message}
        multiline
      />
      <TextField
        ref={experience.field.ref}
        label={t('form.experienceLabel')}
        placeholder="0"
        value={experience.field.value}
        onChangeText={experience.field.onChange}
        errorMessage={experience.fieldState.error?.message}
        inputMode="numeric"
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: spacing.gutter},
});
