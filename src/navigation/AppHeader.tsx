import {TopBar} from '../components/TopBar';
import {ActivityButton} from '../screens/activity/ActivityButton';
import {CheckInButton} from '../screens/checkIn/CheckInButton';
import {SosBanner} from '../screens/sos/SosBanner';
import {SosButton} from '../screens/sos/SosButton';
import {useAppSelector} from '../store/hooks';
import {selectIsApproved} from '../store/selectors';

interface AppHeaderProps {
  title?: string;
  hasActivityButton?: boolean;
  onBack?: () => void;
}

/** The top bar of every signed-in screen. */
export const AppHeader = ({
  title,
  hasActivityButton,
  onBack,
}: AppHeaderProps) => {
  const isApproved = useAppSelector(selectIsApproved);
  return (
    <>
      <TopBar title={title} onBack={onBack}>
        {hasActivityButton && <ActivityButton />}
        {isApproved && <CheckInButton />}
        <SosButton />
      </TopBar>
      <SosBanner />
    </>
  );
};
