import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Label } from '@/components/Label';
import { SourceTotals, StorageSummary } from '@/components/StorageSummary';
import { useLibraryTotals, useShowLargestFiles } from '@/hooks/library';

export function Usage() {
  const { t } = useTranslation();
  const showLargestFiles = useShowLargestFiles();
  const fileCount = useLibraryTotals().all.count;

  if (fileCount === 0) {
    return (
      <Card>
        <StorageSummary />
      </Card>
    );
  }
  return (
    <>
      <Card>
        <StorageSummary />
        <Button compact variant="tonal" label={t('storage.largest')} onPress={showLargestFiles} />
      </Card>
      <Card>
        <Label role="heading" variant="heading">
          {t('storage.bySource')}
        </Label>
        <SourceTotals />
      </Card>
    </>
  );
}
