import type {ComponentProps} from 'react';

import {useHasRoomForIcons} from '../hooks/useHasRoomForIcons';
import {IconTile} from './IconTile';

/** The tile at the start of a row. It gives its width to the text when that is very large. */
export const RowIcon = (props: ComponentProps<typeof IconTile>) =>
  useHasRoomForIcons() ? <IconTile {...props} /> : null;
