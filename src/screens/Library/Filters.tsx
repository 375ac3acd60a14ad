import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '@/components/Chips';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Label } from '@/components/Label';
import { useSortMenu, type LibraryFilter, type ViewOptions } from '@/hooks/library';
import { useSourceName } from '@/hooks/media';
import { LIBRARY_TABS } from '@/models/library';
import { styles } from './styles';

interface FiltersProps {
  filter: LibraryFilter;
  options: ViewOptions;
  resultCount: number;
  onFilterChange(change: Partial<LibraryFilter>): void;
  onOptionsChange(change: Partial<ViewOptions>): void;
}

export function Filters({
  filter: { tab, search, favouritesOnly },
  options,
  resultCount,
  onFilterChange,
  onOptionsChange,
}: FiltersProps) {
  const { t } = useTranslation();
  const getSourceName = useSourceName();
  const openSortMenu = useSortMenu(options, onOptionsChange);
  const otherLayout = options.layout === 'grid' ? 'list' : 'grid';

  const tabs = LIBRARY_TABS.map((value) => ({
    value,
    label:
      value === 'all' || value === 'image' || value === 'video'
        ? t(`library.tab.${value}`)
        : getSourceName(value),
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
            onChangeText={(text) => onFilterChange({ search: text })}
          />
        </View>
        <IconButton
          icon={favouritesOnly ? 'heart' : 'heart-outline'}
          label={t('library.favouritesOnly')}
          checked={favouritesOnly}
          onPress={() => onFilterChange({ favouritesOnly: !favouritesOnly })}
        />
        <IconButton icon="swap-vertical-outline" label={t('library.sort')} onPress={openSortMenu} />
        <IconButton
          icon={`${otherLayout}-outline`}
          label={t(`library.showAs.${otherLayout}`)}
          onPress={() => onOptionsChange({ layout: otherLayout })}
        />
      </View>
      <Chips
        scrolls
        role="tab"
        label={t('library.tabs')}
        options={tabs}
        value={tab}
        onChange={(chosen) => onFilterChange({ tab: chosen })}
      />
      {search.trim() !== '' && (
        <Label
          accessibilityLiveRegion="polite"
          variant="caption"
          tone="inkSoft"
          style={styles.resultCount}
        >
          {t('storage.files', { count: resultCount })}
        </Label>
      )}
    </>
  );
}
