import {ScrollView, type ScrollViewProps} from 'react-native';

import {useContentStyle} from '../hooks/useContentStyle';

/** The scrollable column of cards that makes up most screens. */
export const ScrollContent = (props: ScrollViewProps) => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={useContentStyle()}
    {...props}
  />
);
