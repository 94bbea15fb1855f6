import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useLaunchTasks } from '@/features/launch/useLaunchTasks';
import { AddBookProvider } from '@/features/lookup/AddBookProvider';
import { AccountScreen } from '@/screens/AccountScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { ConfirmBookScreen } from '@/screens/ConfirmBookScreen';
import { EndingDetailScreen } from '@/screens/EndingDetailScreen';
import { ExportScreen } from '@/screens/ExportScreen';
import { ManageFeelingsScreen } from '@/screens/ManageFeelingsScreen';
import { ManualEntryScreen } from '@/screens/ManualEntryScreen';
import { PhotographPageScreen } from '@/screens/PhotographPageScreen';
import { PremiumScreen } from '@/screens/PremiumScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ScanBarcodeScreen } from '@/screens/ScanBarcodeScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { ShelfScreen } from '@/screens/ShelfScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { TypeTitleScreen } from '@/screens/TypeTitleScreen';
import { WriteEndingScreen } from '@/screens/WriteEndingScreen';
import { useTheme } from '@/theme/theme';

import type { RootParamList } from './types';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator(): ReactElement {
  const { colorScheme, colors } = useTheme();
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  useLaunchTasks();

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <AddBookProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Shelf" component={ShelfScreen} />
          <Stack.Screen name="ScanBarcode" component={ScanBarcodeScreen} />
          <Stack.Screen name="PhotographPage" component={PhotographPageScreen} />
          <Stack.Screen name="TypeTitle" component={TypeTitleScreen} />
          <Stack.Screen name="ConfirmBook" component={ConfirmBookScreen} />
          <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
          <Stack.Screen name="WriteEnding" component={WriteEndingScreen} />
          <Stack.Screen name="EndingDetail" component={EndingDetailScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="ManageFeelings" component={ManageFeelingsScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen
            name="Premium"
            component={PremiumScreen}
            options={{ animation: 'fade_from_bottom' }}
          />
          <Stack.Screen name="Export" component={ExportScreen} />
        </Stack.Navigator>
      </AddBookProvider>
    </NavigationContainer>
  );
}
