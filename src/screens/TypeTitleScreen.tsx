import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { useSchemaForm } from '@/components/useSchemaForm';
import { BookFieldInputs } from '@/features/lookup/BookFieldInputs';
import { createTypedQuery, typedQuerySchema } from '@/features/lookup/lookupQueries';
import type { RootScreenProps } from '@/navigation/types';

export function TypeTitleScreen({ navigation, route }: RootScreenProps<'TypeTitle'>): ReactElement {
  const { context } = route.params;
  const form = useSchemaForm({
    schema: typedQuerySchema,
    defaultValues: { title: '', author: '' },
    onSubmit: (fields) => {
      Keyboard.dismiss();
      navigation.navigate('ConfirmBook', { query: createTypedQuery(fields), context });
    },
  });

  return (
    <Screen footer={<Button icon={Search} label="Search" onPress={form.submitForm} />}>
      <ScreenTitle
        title="Find the book"
        subtitle={
          context.pageText
            ? 'The last lines from your photo are waiting.'
            : 'Only what you type here goes to Open Library.'
        }
      />
      <BookFieldInputs form={form} returnKeyType="search" autoFocus />
    </Screen>
  );
}
