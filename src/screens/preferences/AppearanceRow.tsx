import {useTranslation} from 'react-i18next';

import {ChoiceMenuRow} from '../../components/ChoiceMenuRow';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {
  type AppearancePreference,
  appearanceSelected,
  selectAppearancePreference,
} from '../../store/preferences/preferencesSlice';

const OPTIONS: AppearancePreference[] = ['system', 'light', 'dark'];

export const AppearanceRow = () => {
  const {t} = useTranslation('preferences');
  const dispatch = useAppDispatch();
  return (
    <ChoiceMenuRow
      icon="theme-light-dark"
      title={t('appearance')}
      options={OPTIONS}
      selectedOption={useAppSelector(selectAppearancePreference)}
      getLabel={option => t(`options.${option}`)}
      onSelect={option => dispatch(appearanceSelected(option))}
    />
  );
};
