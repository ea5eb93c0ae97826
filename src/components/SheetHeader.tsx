import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {IconButton} from './IconButton';
import {ModalTitle} from './ModalTitle';

interface SheetHeaderProps {
  title: string;
  onClose: () => void;
}

export const SheetHeader = ({title, onClose}: SheetHeaderProps) => {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <ModalTitle variant="heading">{title}</ModalTitle>
      <IconButton icon="close" label={t('close')} onPress={onClose} />
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -spacing.gap,
  },
});
