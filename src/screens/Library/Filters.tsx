import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/components/Chips';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { useSortMenu, type LibraryFilter } from '@/hooks/library';
import { useSourceName } from '@/hooks/media';
import { useChangeSettings, useSetting } from '@/hooks/settings';
import { LIBRARY_TABS } from '@/models/library';
import { styles } from './styles';

interface FiltersProps {
  filter: LibraryFilter;
  onChange(change: Partial<LibraryFilter>): void;
}

export function Filters({ filter: { tab, search, favouritesOnly }, onChange }: FiltersProps) {
  const { t } = useTranslation();
  const sourceName = useSourceName();
  const openSortMenu = useSortMenu();
  const changeSettings = useChangeSettings();
  const otherLayout = useSetting('layout') === 'grid' ? 'list' : 'grid';

  const tabs = LIBRARY_TABS.map((value) => ({
    value,
    label:
      value === 'all' || value === 'image' || value === 'video'
        ? t(`library.tab.${value}`)
        : sourceName(value),
  }));

  return (
    <>
      <View style={styles.tools}>
        <View style={styles.search}>
          <Field
            erasable
            icon={search ? undefined : 'search-outline'}
            label={t('library.search')}
            placeholder={t('library.search')}
            enterKeyHint="search"
            autoCapitalize="none"
            autoCorrect={false}
            value={search}
            onChangeText={(text) => onChange({ search: text })}
          />
        </View>
        <IconButton
          icon={favouritesOnly ? 'heart' : 'heart-outline'}
          label={t('library.favouritesOnly')}
          checked={favouritesOnly}
          onPress={() => onChange({ favouritesOnly: !favouritesOnly })}
        />
        <IconButton icon="swap-vertical-outline" label={t('library.sort')} onPress={openSortMenu} />
        <IconButton
          icon={`${otherLayout}-outline`}
          label={t(`library.showAs.${otherLayout}`)}
          onPress={() => changeSettings({ layout: otherLayout })}
        />
      </View>
      <Chips
        scrolls
        role="tab"
        label={t('library.tabs')}
        options={tabs}
        value={tab}
        onChange={(chosen) => onChange({ tab: chosen })}
      />
    </>
  );
}
