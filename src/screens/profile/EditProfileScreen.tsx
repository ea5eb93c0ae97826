import {useAppSelector} from '../../store/hooks';
import {selectProfile} from '../../store/selectors';
import {ProfileEditor} from './ProfileEditor';

interface EditProfileScreenProps {
  route: {params?: {capturedPhotoUri: string}};
}

export const EditProfileScreen = ({route}: EditProfileScreenProps) => {
  // The profile card opens this screen, so the profile is cached until the session ends.
  const profile = useAppSelector(selectProfile);
  return profile ? (
    <ProfileEditor
      profile={profile}
      capturedPhotoUri={route.params?.capturedPhotoUri}
    />
  ) : null;
};
