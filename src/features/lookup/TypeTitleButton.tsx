import { useNavigation } from '@react-navigation/native';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';

import { Button, type ButtonVariant } from '@/components/Button';
import type { LookupContext } from '@/domain/lookupQuery';
import type { RootNavigation } from '@/navigation/types';

interface TypeTitleButtonProps {
  variant?: ButtonVariant;
  context?: LookupContext;
}

export function TypeTitleButton({
  variant = 'secondary',
  context = {},
}: TypeTitleButtonProps): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <Button
      variant={variant}
      icon={Type}
      label="Type title"
      onPress={() => navigation.navigate('TypeTitle', { context })}
    />
  );
}
