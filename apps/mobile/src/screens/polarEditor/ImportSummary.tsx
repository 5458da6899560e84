import { countPolarTargets, type PolarFileLine } from '@luffline/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SCREEN_CONTENT_STYLE } from '@/components/Screen';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { PolarImport } from '@/store/polarImportStore';

const INLINE_LINE_COUNT = 3;

function SkippedLine({ lineNumber, text }: PolarFileLine): ReactElement {
  const { t } = useTranslation();
  return (
    <Text color="secondaryText" numberOfLines={1}>
      {t('polars.preview.skippedLine', { lineNumber, text })}
    </Text>
  );
}

export function ImportSummary({ name, grid, skippedLines }: PolarImport): ReactElement {
  const { t } = useTranslation();
  const [isShowingAll, setIsShowingAll] = useState(false);
  const skippedTitle = t('polars.preview.skipped', { count: skippedLines.length });
  return (
    <Banner
      tone={skippedLines.length > 0 ? 'warning' : 'success'}
      title={t('polars.preview.title', { name, count: countPolarTargets(grid) })}
      message={t('polars.preview.message')}
    >
      {skippedLines.length > 0 && (
        <View>
          <Text variant="strong">{skippedTitle}</Text>
          {skippedLines.slice(0, INLINE_LINE_COUNT).map((line) => (
            <SkippedLine key={line.lineNumber} {...line} />
          ))}
          {skippedLines.length > INLINE_LINE_COUNT && (
            <Button
              variant="plain"
              label={t('polars.preview.showAll')}
              onPress={() => setIsShowingAll(true)}
            />
          )}
        </View>
      )}
      {isShowingAll && (
        <Sheet title={skippedTitle} isScrollable={false} onClose={() => setIsShowingAll(false)}>
          <FlatList
            data={skippedLines}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
            renderItem={({ item }) => <SkippedLine {...item} />}
          />
        </Sheet>
      )}
    </Banner>
  );
}
