import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { useAnnouncement } from './useAnnouncement';

export interface NoticeProps {
  title: string;
  message: string;
  tone?: 'error' | 'info';
  action?: { label: string; onPress: () => void };
}

export function Notice({ title, message, tone = 'error', action }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const Icon = tone === 'error' ? CircleAlert : Info;
  useAnnouncement(`${title}. ${message}`);

  return (
    <Card style={styles.card}>
      <Icon size={sizes.icon} color={tone === 'error' ? colors.danger : colors.accent} />
      <View style={styles.content}>
        <View accessible role="alert">
          <AppText variant="label">{title}</AppText>
          <AppText variant="small" color="textSecondary">
            {message}
          </AppText>
        </View>
        {action && (
          <View style={styles.action}>
            <Button variant="text" {...action} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  content: { flex: 1 },
  action: { alignItems: 'flex-start', marginBottom: -spacing.md },
});
