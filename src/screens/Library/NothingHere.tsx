import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { SOURCES } from '@/constants/sources';
import { NO_FILTER, type LibraryFilter } from '@/hooks/library';
import { useLook } from '@/hooks/theme';
import { styles } from './styles';

interface NothingHereProps {
  loaded: boolean;
  filter: LibraryFilter;
  onChange(filter: LibraryFilter): void;
}

export function NothingHere({
  loaded,
  filter: { tab, search, favouritesOnly },
  onChange,
}: NothingHereProps) {
  const { t } = useTranslation();
  const { colors } = useLook();
  const navigation = useNavigation();
  const showAll = { label: t('library.empty.showAll'), onPress: () => onChange(NO_FILTER) };
  const toStatuses = {
    label: t('library.empty.toStatuses'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Statuses' }),
  };

  if (!loaded) {
    return (
      <ActivityIndicator
        size="large"
        color={colors.accentInk}
        aria-label={t('common.loading')}
        style={styles.loading}
      />
    );
  }
  if (search.trim()) {
    return (
      <EmptyState
        drawing="search"
        text={t('library.empty.search', { search: search.trim() })}
        action={showAll}
      />
    );
  }
  if (favouritesOnly) {
    return (
      <EmptyState drawing="favourites" text={t('library.empty.favourites')} action={showAll} />
    );
  }
  if (tab === 'networkA' || tab === 'networkB') {
    return (
      <EmptyState
        drawing="unavailable"
        title={t('library.empty.title')}
        text={t('library.empty.platform', { source: SOURCES[tab].name })}
      />
    );
  }
  return (
    <EmptyState
      drawing="library"
      title={t('library.empty.title')}
      text={t(`library.empty.${tab}`)}
      action={toStatuses}
    />
  );
}
