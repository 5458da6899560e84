import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useServices } from '@/hooks/useServices';
import { isSelectable } from '@/services/import/candidateList';
import type { ImportCandidate } from '@/store/importStore';

export function SelectionBar({
  candidates,
}: {
  candidates: ImportCandidate[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { importer } = useServices();
  if (candidates.length < 2) return null;

  const selectableIds = candidates.filter(isSelectable).map(({ id }) => id);
  const hasSelection = candidates.some(({ isSelected }) => isSelected);
  return (
    <View style={styles.bar}>
      <Text role="heading" variant="section">
        {t('import.found', { count: candidates.length })}
      </Text>
      {selectableIds.length > 0 && (
        <Button
          variant="plain"
          label={t(hasSelection ? 'import.selectNone' : 'import.selectAll')}
          onPress={() => importer.selectCandidates(selectableIds, !hasSelection)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
