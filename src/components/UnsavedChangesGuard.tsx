import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useState} from 'react';

import {DiscardDialog} from './DiscardDialog';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
}

/** Asks before its stack screen is left with unsaved changes. */
export const UnsavedChangesGuard = ({hasChanges}: UnsavedChangesGuardProps) => {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({data}) => setBlockedAction(data.action));

  return blockedAction ? (
    <DiscardDialog
      isOpen
      onDiscard={() => navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(undefined)}
    />
  ) : null;
};
