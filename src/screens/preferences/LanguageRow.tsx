import {useTranslation} from 'react-i18next';

import {ChoiceMenuRow} from '../../components/ChoiceMenuRow';
import {
  APP_LANGUAGES,
  LANGUAGE_NAMES,
  type LanguagePreference,
} from '../../i18n/languages';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  languageSelected,
  selectLanguagePreference,
} from '../../store/preferences/preferencesSlice';

const OPTIONS: LanguagePreference[] = ['system', ...APP_LANGUAGES];

export const LanguageRow = () => {
  const {t} = useTranslation('preferences');
  const dispatch = useAppDispatch();
  return (
    <ChoiceMenuRow
      icon="translate"
      title={t('language')}
      options={OPTIONS}
      selectedOption={useAppSelector(selectLanguagePreference)}
      getLabel={option =>
        option === 'system' ? t('options.system') : LANGUAGE_NAMES[option]
      }
      onSelect={option => dispatch(languageSelected(option))}
    />
  );
};
