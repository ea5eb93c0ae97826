import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {version} from '../../../app.json';
import {api, useGetProfileQuery} from '../../api';
import {AppText} from '../../components/AppText';
import {HeaderPanel} from '../../components/HeaderPanel';
import type {IconName} from '../../components/Icon';
import {LastUpdatedBanner} from '../../components/LastUpdatedBanner';
import {LoadError} from '../../components/LoadError';
import {MenuRow} from '../../components/MenuRow';
import {RowGroup} from '../../components/RowGroup';
import {Screen} from '../../components/Screen';
import {ScrollContent} from '../../components/ScrollContent';
import {type LegalPage, useOpenLegalPage} from '../../hooks/useOpenLegalPage';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectApprovedSpas, selectIsApproved} from '../../store/selectors';
import {AppLockRow} from '../appLock/AppLockRow';
import {SignOutRow} from '../auth/SignOutRow';
import {AppearanceRow} from '../preferences/AppearanceRow';
import {LanguageRow} from '../preferences/LanguageRow';
import {RemindersRow} from '../reminders/RemindersRow';
import {SosLocationRow} from '../sos/SosLocationRow';
import {ProfileCard, ProfileCardSkeleton} from './ProfileCard';

const LEGAL_LINKS: {page: LegalPage; icon: IconName}[] = [
  {page: 'support', icon: 'lifebuoy'},
  {page: 'privacy', icon: 'shield-outline'},
  {page: 'terms', icon: 'file-document-outline'},
];

export const ProfileTabScreen = () => {
  const {t} = useTranslation(['profile', 'common', 'navigation']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const approvedSpas = useAppSelector(selectApprovedSpas);
  const isApproved = useAppSelector(selectIsApproved);
  const openLegalPage = useOpenLegalPage();
  const profileQuery = useGetProfileQuery();
  const refreshControl = useRefreshControl(() => {
    // The rating and the spa count come from other queries.
    dispatch(api.util.invalidateTags(['reviews', 'memberships']));
    return profileQuery.refetch();
  });

  const renderProfile = () => {
    if (profileQuery.data) {
      return (
        <ProfileCard
          profile={profileQuery.data}
          onEdit={() => navigation.navigate('EditProfile')}
        />
      );
    }
    return profileQuery.error ? (
      <LoadError query={profileQuery} />
    ) : (
      <ProfileCardSkeleton />
    );
  };

  return (
    <Screen>
      <LastUpdatedBanner query={profileQuery} />
      <ScrollContent refreshControl={refreshControl}>
        <HeaderPanel color="brand" overlap={64} />
        {renderProfile()}
        <RowGroup title={t('sections.work')}>
          <MenuRow
            icon="spa-outline"
            title={t('navigation:mySpas')}
            value={isApproved ? String(approvedSpas.length) : undefined}
            onPress={() => navigation.navigate('MySpas')}
          />
          {isApproved && (
            <MenuRow
              icon="chart-bar"
              title={t('navigation:workSummary')}
              onPress={() => navigation.navigate('WorkSummary')}
            />
          )}
          {isApproved && <RemindersRow />}
          {isApproved && (
            <MenuRow
              icon="calendar-sync-outline"
              title={t('navigation:calendarFeed')}
              onPress={() => navigation.navigate('CalendarFeed')}
            />
          )}
        </RowGroup>
        <RowGroup title={t('sections.preferences')}>
          <LanguageRow />
          <AppearanceRow />
        </RowGroup>
        <RowGroup title={t('sections.privacyAndHelp')}>
          <AppLockRow />
          {isApproved && <SosLocationRow />}
          {LEGAL_LINKS.map(({page, icon}) => (
            <MenuRow
              key={page}
              role="link"
              icon={icon}
              title={t(`common:legalPages.${page}`)}
              onPress={() => openLegalPage(page)}
            />
          ))}
        </RowGroup>
        <RowGroup title={t('sections.account')}>
          <SignOutRow />
          <MenuRow
            icon="delete-outline"
            title={t('navigation:deleteAccount')}
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('version', {version})}
        </AppText>
      </ScrollContent>
    </Screen>
  );
};
