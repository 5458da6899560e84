import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { BenefitRow, PRO_FEATURE_ICONS } from '@/components/ProGate';
import { Text } from '@/components/Text';
import { PRO_FEATURES, type ProFeature } from '@/store/upgradeStore';
import { spacing } from '@/theme';

/** Leads with the feature that the user asked for, and lists the others. */
export function FeatureOverview({ feature }: { feature: ProFeature }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <Icon name={PRO_FEATURE_ICONS[feature]} size="large" color="primary" />
        <View style={styles.headerText}>
          <Text variant="section">{t(`pro.features.${feature}.name`)}</Text>
          <Text color="secondaryText">{t(`pro.features.${feature}.summary`)}</Text>
        </View>
      </View>
      <Text variant="label" color="secondaryText">
        {t('pro.upgrade.alsoIncluded')}
      </Text>
      <Grid columnCount={2}>
        {PRO_FEATURES.filter((other) => other !== feature).map((other) => (
          <BenefitRow
            key={other}
            icon={PRO_FEATURE_ICONS[other]}
            text={t(`pro.features.${other}.name`)}
          />
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headerText: { flex: 1 },
});
