import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/metrics';

interface BackupCardProps {
  icon: LucideIcon;
  title: string;
  status: string;
  description: string;
  children: ReactNode;
}

export function BackupCard({
  icon,
  title,
  status,
  description,
  children,
}: BackupCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconTile icon={icon} size="small" />
        <View style={layout.fill}>
          <AppText role="heading" variant="bookTitle">
            {title}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {status}
          </AppText>
        </View>
      </View>
      <AppText color="textSecondary">{description}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, padding: spacing.lg } });
