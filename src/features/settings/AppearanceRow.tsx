import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';

import { RadioIndicator } from '@/components/RadioIndicator';
import { ActionRow } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/sheet/Sheet';
import { useSheet } from '@/components/sheet/useSheet';
import { useSetting, useSettingsStore } from '@/state/settings';

const OPTIONS = [
  { appearance: 'system', label: 'System', icon: SunMoon },
  { appearance: 'light', label: 'Light', icon: Sun },
  { appearance: 'dark', label: 'Dark', icon: Moon },
] as const;

export function AppearanceRow(): ReactElement {
  const settingsStore = useSettingsStore();
  const selectedAppearance = useSetting('appearance');
  const sheet = useSheet();

  return (
    <>
      <ActionRow
        icon={SunMoon}
        label="Appearance"
        value={OPTIONS.find(({ appearance }) => appearance === selectedAppearance)?.label}
        onPress={sheet.open}
      />
      <Sheet controller={sheet} title="Appearance">
        <RowGroup>
          {OPTIONS.map(({ appearance, label, icon }) => (
            <ActionRow
              key={appearance}
              role="radio"
              aria-checked={appearance === selectedAppearance}
              icon={icon}
              label={label}
              trailing={<RadioIndicator isSelected={appearance === selectedAppearance} />}
              onPress={() => {
                settingsStore.setState({ appearance });
                sheet.close();
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
