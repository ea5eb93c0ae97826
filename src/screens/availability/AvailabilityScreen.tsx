import {Screen} from '../../components/Screen';
import {WeeklyEditor} from './WeeklyEditor';

export const AvailabilityScreen = () => (
  <Screen>
    <WeeklyEditor />
  </Screen>
);
