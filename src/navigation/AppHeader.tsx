import {TopBar} from '../components/TopBar';
import {CheckInButton} from '../screens/checkIn/CheckInButton';
import {SosBanner} from '../screens/sos/SosBanner';
import {SosButton} from '../screens/sos/SosButton';
import {useAppSelector} from '../store/hooks';
import {selectIsApproved} from '../store/selectors';

interface AppHeaderProps {
  title?: string;
  onBack?: () => void;
}

/** The top bar of every signed-in screen. */
export const AppHeader = ({title, onBack}: AppHeaderProps) => {
  const isApproved = useAppSelector(selectIsApproved);
  return (
    <>
      <TopBar title={title} onBack={onBack}>
        {isApproved && <CheckInButton />}
        <SosButton />
      </TopBar>
      <SosBanner />
    </>
  );
};
